import { hasErrorCode } from '@lidmark/domain';
import { Image, StyleSheet, View } from 'react-native';
import { usePhotoUri } from '../../hooks/useRecord';
import { colors, radius, sizes } from '../../theme';
import { describeError } from '../../utils/describeError';
import { AlertBanner } from '../ui';

export function RecordPhoto({ photoId }: { photoId: string }) {
  const { uri, error, refetch } = usePhotoUri(photoId);
  if (uri) {
    return (
      <Image
        accessible
        aria-label="Photo of the record"
        source={{ uri }}
        resizeMode="contain"
        style={[styles.frame, styles.photo]}
      />
    );
  }
  if (!error) {
    return <View accessible role="progressbar" aria-label="Loading photo" style={styles.frame} />;
  }
  const isPending = hasErrorCode(error, 'not_found');
  return (
    <AlertBanner
      tone="neutral"
      icon="image-outline"
      title={isPending ? 'Photo not uploaded yet' : 'The photo didn’t load'}
      message={isPending ? 'It is still on the phone that took it.' : describeError(error)}
      action={{ label: 'Retry', onPress: () => refetch() }}
    />
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    aspectRatio: 4 / 3,
    borderRadius: radius.card,
    backgroundColor: colors.surfaceMuted,
  },
  photo: { borderWidth: sizes.outline, borderColor: colors.outline },
});
