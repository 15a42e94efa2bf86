import type { InviteResponse, InvitesResponse } from '@arts-events/domain/api';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { failureOf } from '../api/client';
import { AccountGate } from '../components/AccountGate';
import { Button } from '../components/Button';
import { Icon } from '../components/Icon';
import { Loadable } from '../components/Loadable';
import { Screen } from '../components/Screen';
import { SettingsGroup } from '../components/Settings';
import { Text } from '../components/Text';
import { useShare } from '../hooks/useShare';
import { callApi } from '../store/call-api';
import { useAppDispatch } from '../store/hooks';
import { remoteApi } from '../store/remote';
import { toastShown } from '../store/toast';
import { space } from '../theme/scales';

const MESSAGE = 'Join me on Arts Events, for what’s on around DC.';

const { useInvitesQuery } = remoteApi.injectEndpoints({
  endpoints: (build) => ({
    invites: build.query<InvitesResponse, undefined>({ query: () => ({ path: '/invites/mine' }) }),
  }),
});

export function InviteScreen() {
  return (
    <Screen title="Invite a friend">
      <AccountGate hint="Send a friend your own link, and see how many have joined.">
        <Invites />
      </AccountGate>
    </Screen>
  );
}

function Invites() {
  const dispatch = useAppDispatch();
  const share = useShare();
  const { data, error, refetch } = useInvitesQuery(undefined);
  const [isMinting, setIsMinting] = useState(false);
  const [url, setUrl] = useState<string>();

  async function invite() {
    setIsMinting(true);
    try {
      const minted = await dispatch(callApi<InviteResponse>({ method: 'POST', path: '/invites' }));
      setUrl(minted.url);
      void share({ message: MESSAGE, url: minted.url });
    } catch (failure) {
      dispatch(toastShown({ message: failureOf(failure).message, isError: true }));
    }
    setIsMinting(false);
  }

  return (
    <Loadable data={data} error={error} onRetry={refetch}>
      {({ joinedCount }) => (
        <>
          <SettingsGroup>
            <View accessible style={styles.count}>
              <Icon name="people-outline" size={44} color="decoration" />
              <Text variant="display">{joinedCount}</Text>
              <Text color="muted">
                {joinedCount === 1 ? 'friend has joined' : 'friends have joined'}
              </Text>
            </View>
          </SettingsGroup>
          <Button
            label="Share an invite link"
            icon="share-outline"
            isBusy={isMinting}
            onPress={() => void invite()}
          />
          {url && (
            <Text selectable variant="caption" isCentered>
              {url}
            </Text>
          )}
          <Text variant="caption" color="muted" isCentered>
            Each link is for one friend, and works for 30 days.
          </Text>
        </>
      )}
    </Loadable>
  );
}

const styles = StyleSheet.create({
  count: { alignItems: 'center', gap: space.xs, padding: space.xxl },
});
