import assetsPage from '@assets/help/assets.md';
import exportPage from '@assets/help/export.md';
import iconPage from '@assets/help/icon.md';
import licensesPage from '@assets/help/licenses.md';
import previewPage from '@assets/help/preview.md';
import screenshotPage from '@assets/help/screenshot.md';
import splashPage from '@assets/help/splash.md';
import startPage from '@assets/help/start.md';
import templatesPage from '@assets/help/templates.md';
import textPage from '@assets/help/text.md';

export const HELP_TOPICS = [
  { id: 'start', title: 'Basics', moduleId: startPage },
  { id: 'icon', title: 'Icon', moduleId: iconPage },
  { id: 'splash', title: 'Launch Image', moduleId: splashPage },
  { id: 'assets', title: 'Image Assets', moduleId: assetsPage },
  { id: 'screenshot', title: 'Screenshots', moduleId: screenshotPage },
  { id: 'text', title: 'Effect Text', moduleId: textPage },
  { id: 'templates', title: 'Templates', moduleId: templatesPage },
  { id: 'preview', title: 'Preview', moduleId: previewPage },
  { id: 'export', title: 'Export', moduleId: exportPage },
  { id: 'licenses', title: 'Licenses', moduleId: licensesPage },
] as const;

export type HelpTopicId = (typeof HELP_TOPICS)[number]['id'];
