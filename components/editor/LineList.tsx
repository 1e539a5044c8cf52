import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { LineSummary } from '@/components/ticket/LineSummary';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Touchable } from '@/components/ui/Touchable';
import { notationOf, type CheckedLine } from '@/domain/entry/lineDraft';
import { withoutLine, type WagerDraft } from '@/domain/entry/wagerDraft';
import { useWording } from '@/hooks/useWording';

interface Props {
  draft: WagerDraft;
  checkedLines: readonly CheckedLine[];
  onChange: (draft: WagerDraft) => void;
}

export function LineList({ draft, checkedLines, onChange }: Props): ReactElement {
  const { t } = useWording();
  return (
    <Card list title={t('editor.lines')}>
      {checkedLines.map(({ line, isBlank }, i) => (
        <Row key={i}>
          <Touchable
            role="radio"
            aria-checked={i === draft.active}
            style={styles.line}
            onPress={() => onChange({ ...draft, active: i })}
          >
            <Icon name={i === draft.active ? 'radio-button-on' : 'radio-button-off'} />
            {line ? (
              <LineSummary line={line} betType={draft.betType} />
            ) : (
              <AppText tone={isBlank ? 'secondary' : 'warning'}>
                {isBlank ? t('editor.blankLine') : notationOf(draft.lines[i], draft.betType)}
              </AppText>
            )}
          </Touchable>
          <IconButton
            icon="trash-outline"
            label={t('editor.removeLine', { n: i + 1 })}
            onPress={() => onChange(withoutLine(draft, i))}
          />
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flex: 1, justifyContent: 'flex-start', gap: 10, paddingVertical: 4 },
});
