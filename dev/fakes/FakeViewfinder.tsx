import { Image, StyleSheet, View } from 'react-native';
import type { ViewfinderProps } from './FakeCamera';

export function FakeViewfinder({ imageUri, style }: ViewfinderProps) {
  return (
    <View style={[styles.viewfinder, style]}>
      {imageUri && (
        <Image source={{ uri: imageUri }} resizeMode="contain" style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: { backgroundColor: '#2B2F33' },
});
