import {useState} from 'react';
import {View} from 'react-native';
import {useCell} from '../services/cell';
import {Button} from './Button';
import {dialogQueue} from './dialogs';
import {ListRow} from './ListRow';
import {Sheet} from './Sheet';
import {Text} from './Text';

/** Draws what `confirm` and `showMenu` ask for. */
export function DialogHost() {
  const [dialog] = useCell(dialogQueue);
  const [answer, setAnswer] = useState<{run?(): void} | null>(null);
  const cancel = () => setAnswer({});

  function finish() {
    dialogQueue.set(dialogQueue.get().slice(1));
    setAnswer(null);
    answer?.run?.();
  }

  const buttons = dialog?.cancelLabel ? (
    <>
      {dialog.actions.map(({label, destructive, onPress}) => (
        <Button
          key={label}
          label={label}
          tone={destructive ? 'danger' : 'action'}
          onPress={() => setAnswer({run: onPress})}
        />
      ))}
      <Button label={dialog.cancelLabel} kind="outline" onPress={cancel} />
    </>
  ) : null;

  return (
    <Sheet
      visible={Boolean(dialog) && !answer}
      title={dialog?.title ?? ''}
      footer={buttons}
      onClose={cancel}
      onHidden={finish}>
      {dialog?.message ? <Text color="muted">{dialog.message}</Text> : null}
      {!buttons && (
        <View>
          {dialog?.actions.map(({onPress, ...row}) => (
            <ListRow
              key={row.label}
              {...row}
              onPress={() => setAnswer({run: onPress})}
            />
          ))}
        </View>
      )}
    </Sheet>
  );
}
