import { type ReactElement, useCallback, useMemo, useRef, useState } from 'react';
import { FlatList } from 'react-native';
import { z } from 'zod';

import { ListCard } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { PromptSheet } from '@/components/ui/prompt-sheet';
import { LinkRow } from '@/components/ui/row';
import { StackIllustration } from '@/components/ui/stack-illustration';
import { describeCounts } from '@/features/kit-editor/describe-counts';
import { KitEditor } from '@/features/kit-editor/kit-editor';
import { SourcePrompt } from '@/features/source-image/components/source-prompt';
import { useSourceImporter } from '@/features/source-image/hooks/use-source-importer';
import { useScrollContentStyle } from '@/hooks/use-scroll-content-style';
import { LAYOUT } from '@/theme/tokens';

import { createSetSourceRequest, NEW_SETS_REQUEST } from './assets-import-requests';
import type { AssetSet, SourceField } from './assets-job';
import { insertSet, updateSet, useAssetsJob } from './assets-store';
import { BaseSizeSheet } from './components/base-size-sheet';
import { SetCard, type SetEdit } from './components/set-card';
import { createEmptySet } from './services/asset-sets';
import { createAssetsPlan } from './services/create-assets-plan';
import { listSetProblems } from './services/set-problems';

const PAIRING_HINT = 'logo-dark.png pairs with logo.png';

export function AssetsEditor(): ReactElement {
  const job = useAssetsJob();
  const importer = useSourceImporter();
  const contentStyle = useScrollContentStyle();
  const listRef = useRef<FlatList<AssetSet>>(null);
  const result = useMemo(() => createAssetsPlan(job), [job]);
  const problems = useMemo(() => listSetProblems(job.sets), [job]);
  const [edit, setEdit] = useState<SetEdit | null>(null);
  const { setSheetRequest } = importer;
  const pickSource = useCallback(
    (set: AssetSet, field: SourceField) => setSheetRequest(createSetSourceRequest(set, field)),
    [setSheetRequest],
  );

  function addEmptySet(): void {
    insertSet(createEmptySet(), 0);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  const importRow = (
    <ListCard>
      <LinkRow
        icon="images-outline"
        title={NEW_SETS_REQUEST.title}
        subtitle={PAIRING_HINT}
        onPress={() => setSheetRequest(NEW_SETS_REQUEST)}
      />
    </ListCard>
  );

  return (
    <KitEditor
      kitType="assets"
      subtitle={describeCounts(job.sets.length, 'set', result)}
      backdropSource={job.sets[0]?.lightSource}
      result={result}
      importer={importer}
      headerAction={<IconButton icon="add" label="New set" onPress={addEmptySet} />}
    >
      <FlatList
        ref={listRef}
        data={job.sets}
        initialNumToRender={4}
        windowSize={5}
        contentContainerStyle={{ ...contentStyle, flexGrow: 1, gap: LAYOUT.cardGap }}
        ListHeaderComponent={job.sets.length > 0 ? importRow : null}
        ListEmptyComponent={
          <SourcePrompt
            importer={importer}
            request={NEW_SETS_REQUEST}
            illustration={<StackIllustration icon="contrast-outline" />}
            hint={`Each file becomes a set, and ${PAIRING_HINT}.`}
          />
        }
        renderItem={({ item, index }) => (
          <SetCard
            set={item}
            problemText={problems[index]?.join(' ') ?? ''}
            onEdit={setEdit}
            onPickSource={pickSource}
          />
        )}
      />
      {edit?.field === 'baseSize' && <BaseSizeSheet set={edit.set} onClose={() => setEdit(null)} />}
      {edit?.field === 'name' && (
        <PromptSheet
          title="Name this set"
          field={{ label: 'Name' }}
          initialText={edit.set.name}
          schema={z.string().trim()}
          onSubmit={(name) => updateSet(edit.set.id, { name })}
          onClose={() => setEdit(null)}
        />
      )}
    </KitEditor>
  );
}
