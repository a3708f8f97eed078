import {useState} from 'react';
import {RefreshControl} from 'react-native';
import {useTheme} from '~theme';

/** Returns a RefreshControl that spins until `onRefresh` settles, or undefined without one. */
const useRefreshControl = onRefresh => {
  const {colors} = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const refreshData = async () => {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  };

  return onRefresh ? (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshData}
      tintColor={colors.textSecondary}
      colors={[colors.indicator]}
      progressBackgroundColor={colors.surface}
    />
  ) : undefined;
};

export default useRefreshControl;
