import { ANONYMOUS_NAME } from '@lidmark/domain';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, IconTile, ScreenLayout, type IconName } from '../../src/components/ui';
import { useAccount } from '../../src/hooks/useSession';
import { spacing } from '../../src/theme';

// docs/security.md states the same facts for operators. Change both together.
const TOPICS: { icon: IconName; title: string; paragraphs: string[] }[] = [
  {
    icon: 'person-outline',
    title: 'What is kept about you',
    paragraphs: [
      'Your name, e-mail, role, sites and permissions. Your password is stored in a form that can’t be read back.',
      'What you do in the kitchen and when: labels, stock, shopping and checks, with your notes and photos.',
      'Lidmark doesn’t use your location, contacts or microphone, and has no adverts.',
    ],
  },
  {
    icon: 'eye-outline',
    title: 'Who can see it',
    paragraphs: [
      'People at your sites see your name beside your work. It also appears in reports, which can be shared with an inspector. Those who manage your team see your e-mail.',
      'A label shows your initials. Its QR code holds only the label’s code.',
    ],
  },
  {
    icon: 'lock-closed-outline',
    title: 'Where it goes',
    paragraphs: [
      'To your organization’s Lidmark server, over an encrypted connection. E-mails from Lidmark go through your organization’s mail provider.',
      'This device keeps a copy of your sites’ recent work, so that you can carry on offline. Signing out removes it, unless a colleague here still uses that site. Your unsent and recently sent changes stay.',
      'Labels go straight to the printer over the kitchen’s network. That link isn’t encrypted, and carries only the label.',
    ],
  },
  {
    icon: 'camera-outline',
    title: 'The camera',
    paragraphs: [
      'Labels are read on this device. Only a photo that you add to a record is sent to the server.',
      'On Android, the scanner is Google’s ML Kit. It sends Google figures about the device and how the scanner is used and performs, but not what the camera sees.',
    ],
  },
  {
    icon: 'trash-outline',
    title: 'Deleting your data',
    paragraphs: [
      `Choose “Request data deletion” in Settings. Your administrator then erases your name and e-mail and closes your account. Your work is kept for food-safety inspections, under “${ANONYMOUS_NAME}”.`,
      'That doesn’t change notes and photos that mention or show you, printed labels, reports that were already shared, or older backups.',
    ],
  },
];

export default function PrivacyScreen() {
  const { organization } = useAccount();
  return (
    <ScreenLayout title="Privacy notice">
      <AppText variant="bodyLarge">
        {organization.name} is responsible for your data in Lidmark. Ask your administrator if you
        have a question about it.
      </AppText>
      {TOPICS.map(({ icon, title, paragraphs }) => (
        <Card key={title}>
          <View style={styles.heading}>
            <IconTile name={icon} />
            <AppText role="heading" variant="subheading" style={styles.title}>
              {title}
            </AppText>
          </View>
          {paragraphs.map((paragraph) => (
            <AppText key={paragraph}>{paragraph}</AppText>
          ))}
        </Card>
      ))}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
