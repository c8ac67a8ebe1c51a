import { MINUTE_MS } from '@downroute/aviation';
import { describeRecentPaste, NOTAM_DECODER_TEXT, type NotamDecoder, useNow } from '@downroute/client';
import { colors, fontSizes } from '@downroute/theme';
import { getStringAsync } from 'expo-clipboard';
import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { fonts } from '../../constants/fonts';
import { useServices } from '../../services/context';
import { Button, Column, ListGroup, ListRow, Row, Section, TextField } from '../ui';

function RecentPastes({ decoder }: { decoder: NotamDecoder }): ReactElement {
  const now = useNow(MINUTE_MS);
  return (
    <Section
      title="Recent"
      action={
        <Button
          label="Clear"
          aria-label="Clear recent pastes"
          variant="text"
          onPress={decoder.clearRecentPastes}
        />
      }
    >
      <ListGroup>
        {decoder.recentPastes.map((paste) => (
          <ListRow
            key={paste.pastedAt}
            icon="time-outline"
            iconColor={colors.textSecondary}
            title={paste.title}
            subtitle={describeRecentPaste(paste, now)}
            onPress={() => decoder.decodeRecentPaste(paste)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

/** Every source of text for the decoder. The other sources leave typed text as it is. */
export function NotamInput({ decoder }: { decoder: NotamDecoder }): ReactElement {
  const { files } = useServices();
  const [text, setText] = useState('');

  function decodeTypedText(): Promise<void> {
    Keyboard.dismiss();
    return decoder.decodeText(text);
  }

  return (
    <>
      <Column gap="sm">
        <TextField
          label="NOTAM text"
          value={text}
          onChangeText={setText}
          error={decoder.error}
          placeholder={NOTAM_DECODER_TEXT.placeholder}
          multiline
          autoCapitalize="characters"
          autoCorrect={false}
          spellCheck={false}
          style={styles.input}
        />
        {text === '' ? (
          <Button
            label="Paste and decode"
            icon="clipboard-outline"
            onPress={() => decoder.decodeClipboard(getStringAsync)}
          />
        ) : (
          <Row>
            <Button label="Clear" aria-label="Clear text" variant="secondary" onPress={() => setText('')} />
            <Button label="Decode" onPress={decodeTypedText} style={styles.fill} />
          </Row>
        )}
      </Column>
      <ListGroup>
        <ListRow
          icon="document-text-outline"
          {...NOTAM_DECODER_TEXT.fileRow}
          onPress={() => decoder.decodeFile(files.pickFile)}
        />
        <ListRow
          icon="sparkles-outline"
          iconColor={colors.gold}
          {...NOTAM_DECODER_TEXT.exampleRow}
          onPress={decoder.decodeExample}
        />
      </ListGroup>
      {decoder.recentPastes.length > 0 && <RecentPastes decoder={decoder} />}
    </>
  );
}

const styles = StyleSheet.create({
  input: { height: 168, fontFamily: fonts.mono, fontSize: fontSizes.small },
  fill: { flex: 1 },
});
