import TcpSocket from 'react-native-tcp-socket';
import { createTcpLabelPrinter } from './createTcpLabelPrinter';
import type { LabelPrinter } from './LabelPrinter';

export function createPhonePrinter(): LabelPrinter {
  // The `interface: 'wifi'` option stays off: on Android it binds the whole app to Wi-Fi.
  return createTcpLabelPrinter((options, onConnect) =>
    TcpSocket.createConnection(options, onConnect),
  );
}
