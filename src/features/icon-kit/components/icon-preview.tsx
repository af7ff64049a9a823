import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { SceneCanvas } from '@/components/scene/scene-canvas';
import { ScenePicker } from '@/components/scene/scene-picker';
import { ChangeSourceButton } from '@/features/source-image/components/change-source-button';
import type { SourceImage } from '@/features/source-image/source-image';
import type { Template } from '@/features/templates/template';
import { createSquare, type Size } from '@/rendering/geometry';

import type { IconDesign } from '../icon-job';
import { useLiveIconJob } from '../icon-store';
import { PositionGestures } from './position-gestures';
import { DEFAULT_VIEW, ICON_VIEWS, type IconView } from '../scenes/icon-views';

const THUMBNAIL_SIZE = createSquare(34);
/** The part of an in-context view that its thumbnail shows. */
const THUMBNAIL_CONTEXT_SIZE = createSquare(148);
/** The padding around the canvas, and the view picker under it. */
const CHROME_SIZE = { width: 28, height: 88 };
const MAX_ICON_SIDE_PT = 420;

interface LiveIconProps {
  view: IconView;
  source: SourceImage;
  templates: Template[];
  area: Size;
}

function LiveIcon({ view, source, templates, area }: LiveIconProps): ReactElement {
  const job = useLiveIconJob();
  const side = Math.min(area.width, area.height, MAX_ICON_SIDE_PT);
  const size = view.isInContext ? { width: area.width, height: side } : createSquare(side);
  return (
    <PositionGestures canvasSide={side}>
      <SceneCanvas
        scene={view.createScene({ ...job, source }, templates, size)}
        size={size}
        label={`Icon preview, ${view.label}`}
      />
    </PositionGestures>
  );
}

interface IconPreviewProps {
  design: IconDesign;
  templates: Template[];
  size: Size;
  onChangeSource: () => void;
}

export function IconPreview({ design, templates, size, onChangeSource }: IconPreviewProps): ReactElement {
  const [chosenView, setChosenView] = useState(DEFAULT_VIEW);
  const views = ICON_VIEWS.filter((view) => view.isAvailable(templates, design));
  const selectedView = views.includes(chosenView) ? chosenView : DEFAULT_VIEW;
  const choices = views.map((view) => ({
    value: view,
    label: view.label,
    scene: view.createScene(design, templates, THUMBNAIL_CONTEXT_SIZE),
  }));
  const area = { width: size.width - CHROME_SIZE.width, height: size.height - CHROME_SIZE.height };

  return (
    <View className="flex-1 justify-center gap-2 px-4 pb-1.5 pt-3.5">
      <View className="items-center">
        <LiveIcon view={selectedView} source={design.source} templates={templates} area={area} />
      </View>
      <ScenePicker
        label="View"
        isCentered
        choices={choices}
        value={selectedView}
        onChange={setChosenView}
        thumbnailSize={THUMBNAIL_SIZE}
        thumbnailRadius={8}
      />
      {!selectedView.isInContext && <ChangeSourceButton onPress={onChangeSource} />}
    </View>
  );
}
