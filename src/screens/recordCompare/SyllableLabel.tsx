import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { HanziText } from '@/src/components/HanziText';
import { Icon } from '@/src/components/Icon';
import { PinyinText } from '@/src/components/PinyinText';
import type { ToneVerdict } from '@/src/features/pronunciation/analysis/verdict';
import type { SpokenSyllable } from '@/src/pinyin/sandhi';
import { radii, spacing } from '@/src/theme/metrics';
import { hanziSizes } from '@/src/theme/typography';
import { useColors } from '@/src/theme/useColors';

const VERDICT_APPEARANCES = {
  match: { icon: 'checkmark-circle', color: 'success', fill: 'successFill' },
  differentTone: { icon: 'close-circle', color: 'error', fill: 'errorFill' },
  unsure: { icon: 'help-circle', color: 'secondaryText', fill: 'accentFill' },
  ungraded: { icon: 'remove-circle-outline', color: 'secondaryText', fill: 'accentFill' },
} as const;

const VERDICT_LABELS = { match: 'Matches', unsure: "Can't tell", ungraded: 'Neutral' };

interface SyllableLabelProps {
  syllable: SpokenSyllable;
  verdict: ToneVerdict | undefined;
  isCompact: boolean;
}

export function SyllableLabel({
  syllable: { hanzi, letters, tone },
  verdict,
  isCompact,
}: SyllableLabelProps) {
  const colors = useColors();
  return (
    <View accessible style={styles.label}>
      <HanziText
        hanzi={hanzi}
        size={isCompact ? hanziSizes.row : hanziSizes.sentence}
        style={{ color: colors[`tone${tone}`] }}
      />
      <PinyinText
        reading={`${letters}${tone}`}
        variant={isCompact ? 'label' : 'strong'}
        maxFontSizeMultiplier={1.1}
      />
      {verdict && <VerdictBadge verdict={verdict} />}
    </View>
  );
}

function VerdictBadge({ verdict }: { verdict: ToneVerdict }) {
  const colors = useColors();
  const { icon, color, fill } = VERDICT_APPEARANCES[verdict.kind];
  return (
    <View testID="verdict" style={[styles.badge, { backgroundColor: colors[fill] }]}>
      <Icon name={icon} size={16} color={color} />
      <AppText variant="tab" color={color} isCentered maxFontSizeMultiplier={1.1}>
        {verdict.kind === 'differentTone'
          ? `Heard tone ${verdict.heardTone}`
          : VERDICT_LABELS[verdict.kind]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { alignItems: 'center' },
  badge: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
    maxWidth: '96%',
    marginTop: spacing.xs,
    paddingHorizontal: 6,
    paddingVertical: spacing.xs,
    borderRadius: radii.small,
  },
});
