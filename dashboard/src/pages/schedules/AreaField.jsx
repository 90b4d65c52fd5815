import {keepPreviousData} from '@tanstack/react-query';
import clsx from 'clsx';
import {ChevronDown} from 'lucide-react';
import {useId, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Field} from '../../components/fields/Field';
import fieldStyles from '../../components/fields/fields.module.css';
import {SearchInput} from '../../components/fields/SearchInput';
import {MutedText} from '../../components/Layout';
import {Popover} from '../../components/Popover';
import {QueryResult} from '../../components/QueryResult';
import {useApiQuery} from '../../hooks/useApi';
import styles from './Schedules.module.css';

function AreaSearch({onSelect}) {
  const {t} = useTranslation('schedules');
  const [search, setSearch] = useState('');
  const areas = useApiQuery(
    'listAreas',
    {query: {search}},
    {placeholderData: keepPreviousData},
  );
  return (
    <>
      <SearchInput
        label={t('area.search')}
        value={search}
        onChange={setSearch}
      />
      <QueryResult query={areas}>
        {({items, nextCursor}) => (
          <div className={fieldStyles.options}>
            {items.map(area => (
              <button
                key={area.id}
                type="button"
                className={styles.areaOption}
                onClick={() => onSelect(area.id)}>
                {area.name} <MutedText isSmall>{area.zoneName}</MutedText>
              </button>
            ))}
            {items.length === 0 && (
              <MutedText as="p">
                {t(search ? 'noMatches' : 'area.none')}
              </MutedText>
            )}
            {nextCursor && <MutedText as="p">{t('area.more')}</MutedText>}
          </div>
        )}
      </QueryResult>
    </>
  );
}

/** Chooses one area by searching the server, since a city has thousands. */
export function AreaField({label, hint, error, value, onChange, ref}) {
  const {t} = useTranslation('schedules');
  const popoverId = useId();
  const [isOpen, setIsOpen] = useState(false);
  const area = useApiQuery(
    'getArea',
    {path: {id: value}},
    {enabled: Boolean(value)},
  ).data;
  const summary = area ? `${area.name}, ${area.zoneName}` : t('loading');

  const selectArea = areaId => {
    onChange(areaId);
    setIsOpen(false);
  };

  return (
    <Field label={label} hint={hint} error={error}>
      {controlProps => (
        <Popover
          id={popoverId}
          className={styles.areaPicker}
          label={label}
          open={isOpen}
          onOpenChange={setIsOpen}
          trigger={
            <button
              ref={ref}
              type="button"
              role="combobox"
              aria-controls={popoverId}
              aria-expanded={isOpen}
              className={clsx(fieldStyles.control, fieldStyles.trigger)}
              {...controlProps}>
              <span>{value ? summary : t('choose')}</span>
              <ChevronDown size={15} />
            </button>
          }>
          <AreaSearch onSelect={selectArea} />
        </Popover>
      )}
    </Field>
  );
}
