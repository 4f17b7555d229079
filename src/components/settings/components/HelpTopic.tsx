import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../theme';
import { AppText, Icon, ListRow } from '../../common';

interface HelpTopicProps {
  question: string;
  answer: string;
}

export function HelpTopic({ question, answer }: HelpTopicProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <ListRow
        title={question}
        aria-expanded={isExpanded}
        trailing={
          <Icon
            icon={isExpanded ? ChevronUp : ChevronDown}
            size={18}
            color="textMuted"
          />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <AppText color="textMuted" style={styles.answer}>
          {answer}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  answer: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
