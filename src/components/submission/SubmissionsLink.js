import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { selectSubmissions } from '../../features/submissions/submissionsSlice.js';
import LinkRow from '../LinkRow.js';

export default function SubmissionsLink() {
  const navigation = useNavigation();
  const unsentCount = useSelector(selectSubmissions).filter(({ state }) => state !== 'sent').length;
  return (
    <LinkRow
      icon="chatbubbles-outline"
      label={unsentCount > 0 ? `My Submissions (${unsentCount} not sent)` : 'My Submissions'}
      onPress={() => navigation.navigate('Submissions')}
    />
  );
}
