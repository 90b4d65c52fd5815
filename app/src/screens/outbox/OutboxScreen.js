import {spacing} from '@saaf/design-tokens';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {Button, EmptyState, Notice, Screen} from '../../components/base';
import {OutboxItemCard} from '../../components/outbox/OutboxItemCard';
import {useOutboxItems} from '../../hooks/useOutboxItems';
import {useRuntime} from '../../hooks/useRuntime';

const styles = StyleSheet.create({
  content: {gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.xs},
});

/** Every unsent item, with the refused ones first. */
export function OutboxScreen() {
  const {t} = useTranslation('outbox');
  const {outbox} = useRuntime();
  const items = useOutboxItems();
  const [isSending, setIsSending] = useState(false);
  const refusedItems = items.filter(item => item.error);
  const waitingItems = items.filter(item => !item.error);
  const hasWaitingItems = waitingItems.length > 0;

  async function sendNow() {
    setIsSending(true);
    await outbox.sendAll();
    setIsSending(false);
  }

  return (
    <Screen
      title={t('title')}
      isScrollable={false}
      isPadded={false}
      footer={
        hasWaitingItems && (
          <Button
            icon="send"
            label={t('sendNow')}
            isLoading={isSending}
            onPress={sendNow}
          />
        )
      }>
      <FlatList
        data={[...refusedItems, ...waitingItems]}
        renderItem={({item}) => <OutboxItemCard item={item} />}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          hasWaitingItems ? (
            <Notice
              icon="shield-check"
              tone="accent"
              message={t('waitingMessage')}
            />
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            icon="circle-check"
            title={t('empty.title')}
            message={t('empty.message')}
          />
        }
      />
    </Screen>
  );
}
