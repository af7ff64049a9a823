import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { ChoiceRow } from '@/components/ui/choice-row';
import { LinkRow } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { SwitchRow } from '@/components/ui/switch-row';

import { LISTING_LOCALES } from '../listing-locales';
import { updateScreenshotJob, useScreenshotJob } from '../screenshot-store';

export function FastlaneCard(): ReactElement {
  const job = useScreenshotJob();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectLocale(locale: string): void {
    setIsSheetOpen(false);
    updateScreenshotJob({ locale });
  }

  return (
    <Card>
      <SwitchRow
        label="fastlane layout"
        description="Folders for deliver and supply"
        isOn={job.usesFastlaneLayout}
        onChange={(usesFastlaneLayout) => updateScreenshotJob({ usesFastlaneLayout })}
      />
      {job.usesFastlaneLayout && (
        <View className="-mx-4 -mb-3">
          <LinkRow
            icon="language-outline"
            title="Locale"
            subtitle={`${LISTING_LOCALES[job.locale]?.name} · ${job.locale}`}
            onPress={() => setIsSheetOpen(true)}
          />
        </View>
      )}
      {isSheetOpen && (
        <Sheet title="Locale" onClose={() => setIsSheetOpen(false)}>
          <View role="radiogroup">
            {Object.entries(LISTING_LOCALES).map(([locale, { name }]) => (
              <ChoiceRow
                key={locale}
                label={name}
                detail={locale}
                isSelected={locale === job.locale}
                onSelect={() => selectLocale(locale)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </Card>
  );
}
