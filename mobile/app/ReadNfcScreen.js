import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { SubmissionNotice } from '../components/checklist/SubmissionNotice.js';
import { questions } from '../components/Modal/questions.js';
import { LabelNotice } from '../components/scan/LabelNotice.js';
import { Button } from '../components/ui/Button.js';
import { EmptyState } from '../components/ui/EmptyState.js';
import { Screen } from '../components/ui/Screen.js';
import { readTag, stopReading } from '../device/nfc';
import { useLabelStart } from '../hooks/useLabelStart.js';
import { useNfcProblem } from '../hooks/useNfcProblem.js';

/** Reads one tag each time that the screen comes to the front, and again at `listen`. */
function useTagStart(isAvailable) {
  const isFocused = useIsFocused();
  // iOS reads under a sheet of its own, which would cover a dialog.
  const isAsking = questions.useValue().length > 0;
  const [isWanted, setWanted] = useState(true);
  const { notice, setNotice, start } = useLabelStart('nfc');
  const isListening = isAvailable && isFocused && isWanted && !isAsking;

  function listen() {
    setNotice(null);
    setWanted(true);
  }
  const onLeft = useEffectEvent(listen);
  useEffect(() => {
    if (!isFocused) onLeft();
  }, [isFocused]);

  const onRead = useEffectEvent(({ label, error }) => {
    setWanted(false);
    if (error) setNotice({ tone: 'warning', title: error.message });
    if (label) start(label);
  });
  useEffect(() => {
    if (!isListening) return undefined;
    let isCurrent = true;
    readTag().then(
      (label) => isCurrent && onRead({ label }),
      (error) => isCurrent && onRead({ error }),
    );
    return () => {
      isCurrent = false;
      stopReading();
    };
  }, [isListening]);

  return { notice, isWanted, listen };
}

export function ReadNfcScreen({ navigation }) {
  const problem = useNfcProblem();
  const { notice, isWanted, listen } = useTagStart(problem === null);
  const prompt = isWanted
    ? { title: 'Hold the phone near the tag', message: 'Keep it still until the checklist opens.' }
    : { title: 'Not reading', action: { label: 'Read a tag', onPress: listen } };

  return (
    <Screen
      title="Read NFC"
      banner={<SubmissionNotice bar />}
      footer={
        <Button
          label="Pick from list"
          icon="list"
          variant="outline"
          onPress={() => navigation.navigate('MachinePicker')}
        />
      }
    >
      <LabelNotice notice={notice} />
      <EmptyState icon="radio-outline" {...(problem ? { title: problem } : prompt)} />
    </Screen>
  );
}
