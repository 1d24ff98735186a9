import {readdirSync, readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import {basename, join} from 'node:path';

import Mustache from 'mustache';

import {buildQueryWith} from './buildQueryWith.js';

const TEMPLATE_DIRECTORY = join(import.meta.dirname, '../templates');
const TEMPLATE_EXTENSION = '.mustache';

const {icons} = createRequire(import.meta.url)('@iconify-json/ion/icons.json');

const templates = Object.fromEntries(
  readdirSync(TEMPLATE_DIRECTORY, {recursive: true})
    .filter(path => path.endsWith(TEMPLATE_EXTENSION))
    .map(path => [
      basename(path, TEMPLATE_EXTENSION),
      readFileSync(join(TEMPLATE_DIRECTORY, path), 'utf8'),
    ]),
);

/** The Mustache section `{{#icon}}name{{/icon}}`, which inlines one of Ionicons. */
function renderIcon(nameTemplate, render) {
  return `<svg class="icon" viewBox="0 0 512 512" aria-hidden="true">${icons[render(nameTemplate)].body}</svg>`;
}

function listNavigationLinks({baseUrl, texts}) {
  const links = [
    {url: '/office', text: texts.navigation.projects},
    {url: '/office/import', text: texts.navigation.import},
    {url: '/office/license', text: texts.navigation.license},
  ];
  const currentLink = links.findLast(link => baseUrl.startsWith(link.url));
  return links.map(link => ({...link, isCurrent: link === currentLink}));
}

/** Renders the template `name` without the layout. Every `{{value}}` is HTML-escaped. */
export function renderPartial({texts, theme}, name, view) {
  return Mustache.render(
    templates[name],
    {texts, theme, icon: () => renderIcon, ...view},
    templates,
  );
}

/** Renders the template `name` as a whole page titled `view.title`. */
export function renderPage(request, name, view) {
  const {language, theme, user, texts} = request;
  const otherLanguage = language === 'ja' ? 'en' : 'ja';
  const otherTheme = theme === 'navy' ? 'daylight' : 'navy';
  return renderPartial(request, 'layout', {
    title: view.title,
    content: renderPartial(request, name, view),
    language,
    userEmail: user?.email,
    navigationLinks: listNavigationLinks(request),
    otherLanguage,
    otherLanguageUrl: buildQueryWith(request, {language: otherLanguage}),
    otherThemeName: texts.navigation.themes[otherTheme],
    otherThemeUrl: buildQueryWith(request, {theme: otherTheme}),
  });
}
