import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { STATUS_CHOICE_LABELS } from '../../constants/labels.js';
import { describeCommentSource } from '../../features/directory/statusText.js';
import { layout } from '../../styles/layout.js';
import { colors, radii, spacing, statusTones } from '../../styles/theme.js';
import { formatMonth } from '../../utils/formatters.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import Pill from '../Pill.js';
import Section from '../Section.js';

const INITIAL_COMMENT_COUNT = 5;

export default function CommentsSection({ comments }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const shownComments = isExpanded ? comments : comments.slice(0, INITIAL_COMMENT_COUNT);
  return (
    <Section title="Comments">
      {comments.length === 0 && (
        <AppText color={colors.textSecondary}>
          None yet. If you call or stay, tap Location Comment to tell the next traveller.
        </AppText>
      )}
      {shownComments.map((comment) => (
        <View key={comment.id} testID="comment" accessible style={styles.card}>
          <View style={layout.wrappingRow}>
            <AppText variant="label">{formatMonth(comment.month)}</AppText>
            {comment.status && (
              <Pill
                tone={statusTones[comment.status]}
                label={STATUS_CHOICE_LABELS[comment.status]}
              />
            )}
          </View>
          {comment.text !== '' && <AppText>{comment.text}</AppText>}
          <AppText variant="caption">{describeCommentSource(comment)}</AppText>
        </View>
      ))}
      {shownComments.length < comments.length && (
        <Button
          variant="quiet"
          label={`Show all ${comments.length} comments`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, padding: spacing.md, borderRadius: radii.base, backgroundColor: colors.control },
});
