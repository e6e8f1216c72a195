import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/content/Icon';
import { ListCard } from '@/components/ui/layout/ListCard';
import { ListRow } from '@/components/ui/layout/ListRow';
import { LANGUAGES, type LanguageChoice } from '@/i18n';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { languageChosen, selectLanguageChoice } from '@/store/preferences/preferencesSlice';
import { SheetRow } from './SheetRow';

const CHOICES = ['system', ...Object.keys(LANGUAGES)] as LanguageChoice[];

export function LanguageSetting() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const chosen = useAppSelector(selectLanguageChoice);
  const title = t('settings.language');
  const nameOf = (choice: LanguageChoice) =>
    choice === 'system' ? t('settings.systemLanguage') : LANGUAGES[choice];

  return (
    <SheetRow icon="language-outline" title={title} value={nameOf(chosen)}>
      {() => (
        <ListCard role="radiogroup" aria-label={title}>
          {CHOICES.map((choice) => (
            <ListRow
              key={choice}
              role="radio"
              aria-checked={choice === chosen}
              title={nameOf(choice)}
              trailing={
                choice === chosen ? <Icon name="checkmark-circle" size={22} tone="brand" /> : null
              }
              onPress={() => dispatch(languageChosen(choice))}
            />
          ))}
        </ListCard>
      )}
    </SheetRow>
  );
}
