import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDisplay } from '../../contexts/DisplayContext';
import { getLampStates } from '../../guidance/iconSet';
import type { VehicleGuide } from '../../guidance/vehicleGuide';
import { joinParts } from '../../i18n/formatters';
import { SPACE } from '../../theme/metrics';
import type { WarningIcon } from '../../types/guidance';
import { AppText } from '../ui/AppText';
import { ChoiceGroup } from '../ui/ChoiceGroup';
import { LampSymbol } from './LampSymbol';

interface Props {
  guide: VehicleGuide;
  icon: WarningIcon;
  /** When undefined, the lamp's question is not asked. */
  onStateSelect?: (iconId: string) => void;
}

/** The symbol, beside either its name or its lamp's question with one answer for each state. */
export function LampIdentity({ guide, icon, onStateSelect }: Props): ReactNode {
  const { strings, isStackedLayout } = useDisplay();
  const choices = getLampStates(guide.icons, icon.lampId).map((state) => ({
    value: state.id,
    label: state.condition?.answer ?? state.name,
    detail: strings.severity[state.severity],
  }));
  return (
    <View style={[styles.container, !isStackedLayout && styles.row]}>
      <LampSymbol symbol={icon} size={76} />
      <View style={[styles.text, !isStackedLayout && styles.fill]}>
        {icon.condition && onStateSelect ? (
          <>
            <AppText size="small" isBold>
              {icon.condition.question}
            </AppText>
            <ChoiceGroup
              label={icon.condition.question}
              choices={choices}
              selectedValue={icon.id}
              onSelect={onStateSelect}
              isVertical={choices.length > 2}
            />
          </>
        ) : (
          <>
            <AppText size="heading" isBold>
              {icon.name}
            </AppText>
            <AppText size="small" isSecondary>
              {joinParts([
                strings.litColor[icon.litColor],
                icon.condition?.badge,
                strings.severity[icon.severity],
              ])}
            </AppText>
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 12 },
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { gap: SPACE.xs },
  fill: { flex: 1 },
});
