import { useMemo } from 'react';

import { useLanguage } from '../../hooks/useLanguage';
import {
  COUNTRY_CODES,
  getCountryName,
  sortCountries,
} from '../../utils/countries';
import { getCallingCode } from '../../utils/phone';
import { AppText } from './AppText';
import { Badge } from './IconBadge';
import { type Option, OptionSheet, type OptionSheetProps } from './OptionSheet';
import { SelectField, type SelectFieldProps } from './SelectField';

const MIN_SEARCHABLE_COUNT = 9;

/** Names that people search for and that the country's own name does not contain. */
const SEARCH_ALIASES: Record<string, string> = {
  GB: 'UK Britain England Scotland Wales Northern Ireland Angleterre Écosse',
  US: 'USA America',
  NL: 'Holland Hollande',
  CZ: 'Czech Republic',
  TR: 'Turkey',
};

function useCountryOptions(
  codes: readonly string[] = COUNTRY_CODES,
  showCallingCodes = false
) {
  const language = useLanguage();
  const options = useMemo(
    () =>
      sortCountries(codes, language).map((code): Option<string> => ({
        value: code,
        label: getCountryName(code, language),
        detail: showCallingCodes ? getCallingCode(code) : undefined,
        keywords: SEARCH_ALIASES[code],
        leading: (
          <Badge color="accent" size={32}>
            <AppText variant="caption" color="accent" allowFontScaling={false}>
              {code}
            </AppText>
          </Badge>
        ),
      })),
    [codes, language, showCallingCodes]
  );
  return { options, searchable: options.length >= MIN_SEARCHABLE_COUNT };
}

export interface CountryFieldProps extends Omit<
  SelectFieldProps<string>,
  'options' | 'searchable'
> {
  /** ISO 3166-1 alpha-2 codes. Defaults to every country. */
  countries?: readonly string[];
}

export function CountryField({ countries, ...fieldProps }: CountryFieldProps) {
  return <SelectField {...fieldProps} {...useCountryOptions(countries)} />;
}

interface CountrySheetProps extends Omit<
  OptionSheetProps<string>,
  'options' | 'searchable'
> {
  countries?: readonly string[];
  showCallingCodes?: boolean;
}

export function CountrySheet({
  countries,
  showCallingCodes,
  ...sheetProps
}: CountrySheetProps) {
  return (
    <OptionSheet
      {...sheetProps}
      {...useCountryOptions(countries, showCallingCodes)}
    />
  );
}
