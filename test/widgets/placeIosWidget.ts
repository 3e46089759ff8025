import { WIDGET_SIZES, WIDGETS } from '@core/widget/widgetCatalog';
import { updateTimeline } from '~/platform/homeWidget/ios/updateTimeline';

import { NOW } from './createTestSnapshot';
import { loadIosRuntime } from './loadIosRuntime';

function listViews(view) {
  return [view, ...[view.props.children ?? []].flat().flatMap(listViews)];
}

/** Plays the part of WidgetKit and of expo-widgets' Swift code around the real JavaScript runtime. */
export function placeIosWidget(
  kind,
  { size = WIDGETS[kind].sizes[0], flagUris = {}, ...environmentOverrides } = {}
) {
  const runtime = loadIosRuntime();
  const widgetFamily = WIDGET_SIZES[size].iosFamily;
  const environment = {
    widgetFamily,
    colorScheme: 'light',
    widgetRenderingMode: widgetFamily.startsWith('accessory') ? 'vibrant' : 'fullColor',
    ...(WIDGETS[kind].hasPairSetting && { configuration: { pair: 'pair1' } }),
    ...environmentOverrides,
  };
  let timeline = [];
  let now = NOW;

  const widget = {
    getTimeline: async () => timeline,
    updateTimeline: (entries) => (timeline = entries),
  };
  const getCurrentEntry = () => timeline.findLast(({ date }) => date <= now);
  const render = () => runtime.__expoWidgetRender(getCurrentEntry()?.props ?? {}, environment);
  const findViews = (type) => listViews(render()).filter((view) => !type || view.type === type);
  const getRootModifier = (type) => render().props.modifiers.find(({ $type }) => $type === type);

  return {
    render,
    findViews,
    getTimeline: () => timeline,
    getTexts: () => findViews('TextView').map(({ props }) => props.text.replace(/\s/g, ' ')),
    getUrl: () => getRootModifier('widgetURL').url,
    getLinkUrls: () => findViews('LinkView').map(({ props }) => props.destination),
    getBackgroundColor: () => getRootModifier('containerBackground').style.color,
    publishSnapshot: (snapshot) => updateTimeline({ kind, widget }, snapshot, flagUris, now),
    setTime: (date) => (now = new Date(date)),
    pressKeys(targets) {
      const { props } = getCurrentEntry();
      for (const target of targets) {
        Object.assign(props, runtime.__expoWidgetHandlePress(props, { ...environment, target }));
      }
    },
  };
}
