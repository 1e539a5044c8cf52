import { useState, type ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, Text } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { subscription } from '../services';
import { PLAN_NAMES } from '../standIns/subscription';
import { SWITCHES, switches, type SwitchName } from '../switches';
import { ButtonRow } from './ButtonRow';
import { LEDGER_ACTIONS } from './ledgerActions';

interface Props {
  /** In a narrow window the panel is a strip above the app, and unfolds by pushing it down. */
  isBeside: boolean;
  /** Stops the app, does the work and starts it again. */
  restartAround: (work: () => Promise<unknown>) => void;
}

export function DevPanel({ isBeside, restartAround }: Props): ReactElement {
  const positions = useStore(switches);
  const [isUnfolded, setIsUnfolded] = useState(false);
  return (
    <SafeAreaView edges={['top']} style={isBeside ? styles.beside : styles.above}>
      {!isBeside && (
        <Pressable
          role="button"
          aria-expanded={isUnfolded}
          onPress={() => setIsUnfolded(!isUnfolded)}
        >
          <Text style={styles.strip}>Dev panel</Text>
        </Pressable>
      )}
      {(isBeside || isUnfolded) && (
        <ScrollView contentContainerStyle={styles.rows}>
          <ButtonRow
            title="replace the ledger"
            labels={Object.keys(LEDGER_ACTIONS)}
            onPress={(name) => restartAround(LEDGER_ACTIONS[name])}
          />
          <ButtonRow
            title="entitlement"
            labels={PLAN_NAMES}
            onPress={(name) => restartAround(() => subscription.setPlan(name))}
          />
          {(Object.keys(SWITCHES) as SwitchName[]).map((name) => (
            <ButtonRow
              key={name}
              title={name}
              labels={SWITCHES[name]}
              chosen={positions[name]}
              onPress={(position) => switches.setState({ [name]: position })}
            />
          ))}
        </ScrollView>
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  beside: { width: 260 },
  above: { maxHeight: '55%' },
  strip: { color: '#BBBBBB', fontSize: 12, lineHeight: 24, textAlign: 'center' },
  rows: { padding: 12, gap: 14 },
});
