import type { IssuedPassword } from '@lidmark/domain';
import { useServices } from '../../hooks/useAppRuntime';
import { runAction } from '../../utils/runAction';
import { AlertBanner, AppText, Button, Card, Field } from '../ui';

export function TemporaryPasswordCard({ member, temporaryPassword }: IssuedPassword) {
  const { fileSharing } = useServices();
  const signInDetails = `Sign in to Lidmark\nE-mail: ${member.email}\nTemporary password: ${temporaryPassword}`;

  return (
    <>
      <Card>
        <Field label="E-mail">
          <AppText variant="bodyLarge" selectable>
            {member.email}
          </AppText>
        </Field>
        <Field label="Temporary password">
          <AppText variant="title" selectable maxFontSizeMultiplier={1.1}>
            {temporaryPassword}
          </AppText>
        </Field>
      </Card>
      <AlertBanner
        tone="warning"
        icon="eye-outline"
        title="Shown only once"
        message={`Give it to ${member.displayName} now. They choose their own password when they sign in.`}
      />
      <Button
        label="Share details"
        icon="share-outline"
        variant="secondary"
        onPress={() => runAction(() => fileSharing.shareText(signInDetails))}
      />
    </>
  );
}
