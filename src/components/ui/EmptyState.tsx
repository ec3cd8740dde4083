import { StyleSheet, View } from 'react-native';

import type { IconName } from '../../theme/icons';
import { SPACING } from '../../theme/metrics';
import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import { IconBadge } from './IconBadge';

export interface EmptyStateProps {
  icon: IconName;
  tone?: 'accent' | 'danger';
  title: string;
  message?: string;
  action?: ButtonAction;
}

/** Says why there is no content and what to do next. */
export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <IconBadge icon={icon} size="large" tone={tone} />
      <View style={styles.text} aria-live="polite">
        <AppText role="heading" variant={message ? 'heading' : 'bodyStrong'} isCentered>
          {title}
        </AppText>
        {message && (
          <AppText color="textSecondary" isCentered>
            {message}
          </AppText>
        )}
      </View>
      {action && <Button {...action} isCompact />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.lg, padding: SPACING.lg },
  text: { alignSelf: 'stretch', gap: SPACING.sm },
});
