import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useDisplay } from '../../contexts/DisplayContext';
import { findManualLink } from '../../guidance/manuals';
import { getManualViewerHref } from '../../services/navigation';
import type { Model } from '../../types/vehicle';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';

interface Props {
  model: Model | null;
  year: number | null;
  iconId?: string;
}

/** "Open manual" with the link's edition, or the glovebox line when the model has no link. */
export function OpenManualButton({ model, year, iconId }: Props): ReactNode {
  const { language, strings } = useDisplay();
  const link = model && findManualLink(model, year);
  if (!link) {
    return <AppText>{strings.manual.glovebox}</AppText>;
  }
  return (
    <>
      <AppText size="small" isSecondary>
        {strings.manual.linkNote(link.note?.[language] ?? strings.manual.unknownEdition)}
      </AppText>
      <ActionButton
        variant="outlined"
        glyph="book-outline"
        label={strings.manual.open}
        onPress={() => router.navigate(getManualViewerHref(model, year, iconId))}
      />
    </>
  );
}
