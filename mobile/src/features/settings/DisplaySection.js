import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';

import {ChipGroup} from '../../components/ChipGroup.js';
import {ListRow} from '../../components/ListRow.js';
import {ListSection} from '../../components/ListSection.js';
import {OptionSheet} from '../../components/OptionSheet.js';
import {
  selectSettings,
  settingsChanged,
} from '../../store/settings/settingsSlice.js';
import {THEMES} from '../../theme/index.js';

// Each language is named in itself, so that a reader finds theirs from any other.
const LANGUAGE_NAMES = {ja: '日本語', en: 'English'};

export function DisplaySection() {
  const {t, i18n} = useTranslation('settings');
  const dispatch = useDispatch();
  const settings = useSelector(selectSettings);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const themeOptions = Object.keys(THEMES).map(value => ({
    value,
    title: t(`themes.${value}`),
  }));
  const languageOptions = [
    {value: null, title: t('phoneLanguage')},
    ...Object.entries(LANGUAGE_NAMES).map(([value, title]) => ({value, title})),
  ];

  return (
    <>
      <ListSection title={t('display')}>
        <ListRow
          icon="sunny-outline"
          title={t('theme')}
          trailing={
            <ChipGroup
              label={t('theme')}
              options={themeOptions}
              value={settings.theme}
              onChange={theme => dispatch(settingsChanged({theme}))}
            />
          }
        />
        <ListRow
          hasChevron
          icon="language-outline"
          title={t('language')}
          value={LANGUAGE_NAMES[i18n.language]}
          onPress={() => setIsSheetOpen(true)}
        />
      </ListSection>
      {isSheetOpen && (
        <OptionSheet
          title={t('language')}
          options={languageOptions}
          value={settings.language}
          onChange={language => dispatch(settingsChanged({language}))}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
