import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, IconButton, Text, useThemeColors } from '@/components/design-system';
import { MIN_TOUCH_TARGET, spacing, typography } from '@/constants/theme';
import { countCodePoints, MAX_MESSAGE_LENGTH } from '@/lib/messages';
import { setMessageDraft, useMessageDraft } from '@/stores/message-draft-store';
import { addOutboxEntry } from '@/stores/outbox-store';

const COUNTER_THRESHOLD = 100;
const MAX_LINE_COUNT = 5;

/** Only this component subscribes to the draft, so typing renders nothing else. */
export function MessageComposer({ conversationId }: { conversationId: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  const draft = useMessageDraft(conversationId);
  const body = draft.trim();
  const remainingCount = MAX_MESSAGE_LENGTH - countCodePoints(body);

  function sendDraft() {
    addOutboxEntry({ kind: 'message', conversationId, body });
    setMessageDraft(conversationId, '');
  }

  return (
    <View style={[styles.composer, { paddingBottom: spacing.md + insets.bottom }]}>
      {remainingCount <= COUNTER_THRESHOLD && <LengthCounter remainingCount={remainingCount} />}
      <View style={styles.row}>
        <TextInput
          multiline
          aria-label={t('chat.composer.label')}
          placeholder={t('chat.composer.label')}
          placeholderTextColor={colors.placeholder}
          cursorColor={colors.primary}
          value={draft}
          onChangeText={(text) => setMessageDraft(conversationId, text)}
          style={[styles.input, remainingCount < 0 && styles.invalidInput]}
        />
        <IconButton
          variant="primary"
          icon="send"
          label={t('chat.composer.send')}
          disabled={body === '' || remainingCount < 0}
          onPress={sendDraft}
          style={styles.sendButton}
        />
      </View>
    </View>
  );
}

function LengthCounter({ remainingCount }: { remainingCount: number }) {
  const { t } = useTranslation();
  const isTooLong = remainingCount < 0;
  return (
    <Text variant="caption" color={isTooLong ? 'danger' : 'secondaryText'} align="right">
      {t(isTooLong ? 'chat.composer.excess' : 'chat.composer.remaining', {
        count: Math.abs(remainingCount),
      })}
    </Text>
  );
}

const useStyles = createThemedStyles((colors) => ({
  composer: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.cardBorder,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  input: {
    ...typography.body,
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_TARGET,
    maxHeight: MIN_TOUCH_TARGET + (MAX_LINE_COUNT - 1) * typography.body.lineHeight,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md - 1,
    borderWidth: 1,
    borderRadius: MIN_TOUCH_TARGET / 2,
    borderColor: colors.controlBorder,
    color: colors.text,
    outlineColor: colors.primary,
  },
  invalidInput: { borderColor: colors.danger, outlineColor: colors.danger },
  sendButton: { width: MIN_TOUCH_TARGET, height: MIN_TOUCH_TARGET },
}));
