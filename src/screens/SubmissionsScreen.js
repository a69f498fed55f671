import { useSelector } from 'react-redux';
import CardList from '../components/CardList.js';
import EmptyMessage from '../components/EmptyMessage.js';
import ScreenFrame from '../components/ScreenFrame.js';
import SubmissionCard from '../components/submission/SubmissionCard.js';
import { selectSubmissions } from '../features/submissions/submissionsSlice.js';

export default function SubmissionsScreen() {
  const submissions = useSelector(selectSubmissions);
  return (
    <ScreenFrame isList title="My Submissions">
      <CardList
        data={submissions}
        renderItem={({ item }) => <SubmissionCard submission={item} />}
        ListEmptyComponent={
          <EmptyMessage
            icon="chatbubbles-outline"
            title="No submissions yet."
            detail="Tap + below the map to add a stop, or Location Comment on a stop to report on it."
          />
        }
      />
    </ScreenFrame>
  );
}
