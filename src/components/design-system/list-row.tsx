import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MIN_TOUCH_TARGET, spacing, type Tone } from '@/constants/theme';

import { Icon, type IconName } from './icon';
import { IconTile } from './icon-tile';
import { Thumbnail, type ThumbnailSize } from './photo';
import { ScalePressable } from './scale-pressable';
import { Text } from './text';

/** `trailing` wraps below the lines when it would leave them narrower than this, at 100 % text. */
const MIN_LINE_WIDTH = 120;

export type RowContentProps = {
  title: string;
  subtitle?: string;
  /** A third line. */
  detail?: string;
  /** Cuts each text to one line, where the row must not grow. */
  isTruncated?: boolean;
  icon?: IconName;
  iconTone?: Tone;
  photoUri?: string;
  photoSize?: ThumbnailSize;
  /** A badge, an amount or a control. */
  trailing?: ReactNode;
};

type ListRowProps = RowContentProps & {
  onPress?: () => void;
  /** The last element of the row. Defaults to a chevron when `onPress` is set. */
  accessory?: ReactNode;
};

/** An information row, or a menu row with `onPress`. The enclosing card supplies the padding. */
export function ListRow({ onPress, accessory = onPress && <Chevron />, ...content }: ListRowProps) {
  const row = (
    <View style={styles.row}>
      <RowContent {...content} />
      {accessory}
    </View>
  );
  return onPress ? <ScalePressable onPress={onPress}>{row}</ScalePressable> : row;
}

export function Chevron() {
  return <Icon name="chevron-forward" size={18} />;
}

function RowContent(props: RowContentProps) {
  const { title, subtitle, detail, icon, iconTone, photoUri, photoSize, trailing } = props;
  const { fontScale } = useWindowDimensions();
  const numberOfLines = props.isTruncated ? 1 : undefined;
  return (
    <>
      {icon && <IconTile icon={icon} tone={iconTone} />}
      {!!photoUri && <Thumbnail uri={photoUri} size={photoSize} />}
      <View style={styles.content}>
        <View style={[styles.lines, { flexBasis: MIN_LINE_WIDTH * fontScale }]}>
          <Text variant="smallStrong" numberOfLines={numberOfLines}>
            {title}
          </Text>
          <SecondaryLine text={subtitle} numberOfLines={numberOfLines} />
          <SecondaryLine text={detail} numberOfLines={numberOfLines} />
        </View>
        {trailing}
      </View>
    </>
  );
}

function SecondaryLine({ text, numberOfLines }: { text?: string; numberOfLines?: number }) {
  if (!text) return null;
  return (
    <Text variant="caption" color="secondaryText" numberOfLines={numberOfLines}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  lines: { flexGrow: 1, flexShrink: 1 },
});
