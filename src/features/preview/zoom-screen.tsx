import { compact } from 'es-toolkit';
import prettyBytes from 'pretty-bytes';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { ActionBar } from '@/components/layout/action-bar';
import { Header } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { StackIllustration } from '@/components/ui/stack-illustration';
import { StatsCard } from '@/components/ui/stats-card';
import { listPngOutputs } from '@/features/export/export-plan';
import { useActivePlan } from '@/features/export/stores/plan-store';
import { HelpButton } from '@/features/help/help-button';
import { getDirectory, getFilename } from '@/formats/file-names';
import { useScrollContentStyle } from '@/hooks/use-scroll-content-style';
import { useWindowLayout } from '@/hooks/use-window-layout';
import type { ScreenProps } from '@/navigation/routes';
import { useTheme } from '@/theme/use-theme';

import { useEncodedFile } from './use-encoded-file';
import { ZoomableFile } from './zoomable-file';

/** The stats card and the gaps around it. */
const FOOTER_HEIGHT_PT = 110;

export function ZoomScreen({ navigation, route }: ScreenProps<'Zoom'>): ReactElement {
  const outputs = listPngOutputs(useActivePlan().groups);
  const index = outputs.findIndex(({ path }) => path === route.params.path);
  const [previousOutput, output, nextOutput] = [outputs[index - 1], outputs[index], outputs[index + 1]];
  if (!output) throw new Error(`Output is not in the active plan: path=${route.params.path}`);

  const { file, errorMessage } = useEncodedFile(output);
  const { colors } = useTheme();
  const { contentWidth, contentHeight } = useWindowLayout();
  const footerStyle = useScrollContentStyle();
  const filename = getFilename(output.path);
  const stats = [
    { label: 'Pixels', value: file ? `${file.width}×${file.height}` : '–' },
    { label: 'File size', value: file ? prettyBytes(file.byteCount) : '–' },
    { label: 'Alpha', value: output.hasAlpha ? 'Yes' : 'No' },
  ];

  return (
    <Screen>
      <Header
        title={filename}
        subtitle={compact([`${index + 1} of ${outputs.length}`, getDirectory(output.path)]).join(' · ')}
      >
        <HelpButton topicId="preview" />
      </Header>
      <View className="flex-1 justify-center overflow-hidden">
        {file && (
          <ZoomableFile
            file={file}
            label={`${filename}, as exported`}
            maxSize={{ width: contentWidth, height: contentHeight - FOOTER_HEIGHT_PT }}
          />
        )}
        {errorMessage !== undefined && (
          <EmptyState
            illustration={<StackIllustration icon="alert-outline" />}
            title="This image can’t be shown"
            message={errorMessage}
          />
        )}
        {!file && !errorMessage && <ActivityIndicator aria-label="Rendering" size="large" color={colors.secondary} />}
      </View>
      <View style={footerStyle}>
        <StatsCard stats={stats} />
      </View>
      <ActionBar>
        <Button
          label="Previous"
          variant="floating"
          isDisabled={!previousOutput}
          onPress={() => navigation.setParams({ path: previousOutput?.path })}
          className="flex-1"
        />
        <Button
          label="Next"
          variant="floating"
          isDisabled={!nextOutput}
          onPress={() => navigation.setParams({ path: nextOutput?.path })}
          className="flex-1"
        />
      </ActionBar>
    </Screen>
  );
}
