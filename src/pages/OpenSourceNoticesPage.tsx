import { useState, type ReactNode } from 'react';

import { AppText } from '../components/ui/AppText';
import { ListRow } from '../components/ui/ListRow';
import { LongList } from '../components/ui/LongList';
import { ScreenFrame } from '../components/ui/ScreenFrame';
import { useDisplay } from '../contexts/DisplayContext';
import { SPACE } from '../theme/metrics';
import type { LicenseList } from '../types/license';

export function OpenSourceNoticesPage(): ReactNode {
  const { strings } = useDisplay();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const { notices, paragraphs }: LicenseList = require('../../assets/generated/licenses.json');
  return (
    <ScreenFrame hasOwnScrolling title={strings.about.licenses}>
      <LongList
        data={notices}
        renderItem={({ item: { packageNames, paragraphIndexes }, index }) => (
          <>
            <ListRow
              title={packageNames[0]}
              subtitle={
                packageNames.length > 1
                  ? strings.about.morePackages(packageNames.length - 1)
                  : undefined
              }
              trailingGlyph={index === openIndex ? 'chevron-up' : 'chevron-down'}
              onPress={() => setOpenIndex(index === openIndex ? null : index)}
            />
            {index === openIndex && (
              <AppText size="small" isSecondary style={{ paddingVertical: SPACE.md }}>
                {[packageNames.join(', '), ...paragraphIndexes.map((i) => paragraphs[i])].join(
                  '\n\n',
                )}
              </AppText>
            )}
          </>
        )}
      />
    </ScreenFrame>
  );
}
