import {FlashList} from '@shopify/flash-list';
import {sortBy} from 'lodash';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {BottomSheet, IconTile, ListRow, SearchField, Text} from '../../../components';
import {selectTable} from '../../../core/resources/resourceSelectors';
import {normalizeSearchText} from '../../../domain/searchText';
import {useAppSelector, useAppStore} from '../../../hooks';
import type {Event, MessageCard, MessageCardType, Poll, Setlist, Song} from '../../../services/api';
import {cardTypes, useCardDescriber} from '../messages/cardDescriptions';

interface CardPickerSheetProps {
  type: MessageCardType;
  isOpen: boolean;
  onClose(): void;
  onPick(card: MessageCard): void;
}

/** Songs go by title, upcoming events before past ones, and the rest newest first. */
function sortRecords(records: (Song | Setlist | Event | Poll)[]) {
  const nowMs = Date.now();
  return sortBy(
    records,
    record => 'end' in record && Date.parse(record.end) < nowMs,
    record => {
      if ('start' in record) {
        return Math.abs(Date.parse(record.start) - nowMs);
      }
      return 'lyrics' in record ? normalizeSearchText(record.title) : -Date.parse(record.createdAt);
    },
  );
}

function CardList({type, onPick}: Pick<CardPickerSheetProps, 'type' | 'onPick'>) {
  const {t} = useTranslation();
  const store = useAppStore();
  const describeCard = useCardDescriber();
  const {icon, resourceType} = cardTypes[type];
  const table = useAppSelector(state => selectTable(state, resourceType));
  const [query, setQuery] = useState('');
  const options = useMemo(
    () =>
      sortRecords(Object.values(table)).flatMap(({id}) => {
        const description = describeCard(store.getState(), {type, id});
        return description
          ? [
              {
                id,
                ...description,
                searchText: normalizeSearchText(`${description.title} ${description.detail}`),
              },
            ]
          : [];
      }),
    [describeCard, store, table, type],
  );
  const searchText = normalizeSearchText(query);

  return (
    <>
      <SearchField placeholder={t('chat.filter')} value={query} onChangeText={setQuery} />
      <FlashList
        data={options.filter(option => option.searchText.includes(searchText))}
        keyExtractor={option => option.id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{disabled: true}}
        renderItem={({item}) => (
          <ListRow
            title={item.title}
            subtitle={item.detail}
            leading={<IconTile icon={icon} />}
            onPress={() => onPick({type, id: item.id})}
          />
        )}
        ListEmptyComponent={
          <Text color="textMuted" align="center">
            {t(options.length > 0 ? 'chat.noShareMatches' : 'chat.nothingToShare')}
          </Text>
        }
      />
    </>
  );
}

export function CardPickerSheet({type, isOpen, onClose, onPick}: CardPickerSheetProps) {
  const {t} = useTranslation();
  return (
    <BottomSheet isTall title={t(`chat.shareTitles.${type}`)} isOpen={isOpen} onClose={onClose}>
      <CardList
        type={type}
        onPick={card => {
          onPick(card);
          onClose();
        }}
      />
    </BottomSheet>
  );
}
