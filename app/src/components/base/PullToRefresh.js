import {useState} from 'react';
import {RefreshControl} from 'react-native';
import {useTheme} from 'styled-components/native';

/** A RefreshControl that spins until `onRefresh` settles, and never for a background refresh. */
export function PullToRefresh({onRefresh, ...controlProps}) {
  const {colors} = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surfaceRaised}
      {...controlProps}
    />
  );
}
