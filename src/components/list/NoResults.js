import SearchX from 'lucide-react-native/icons/search-x';
import EmptyState from '../screen/EmptyState';

const NoResults = ({search}) => (
  <EmptyState
    icon={SearchX}
    title="No results"
    message={`Nothing matches “${search.trim()}”. Check the spelling, or try fewer words.`}
  />
);

export default NoResults;
