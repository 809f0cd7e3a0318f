import { ScrollView } from 'react-native';
import type { MenuPrompt } from '../../../stores/overlays';
import { Card } from '../layout/Card';
import { Row } from '../layout/Row';
import { SheetPanel } from './SheetPanel';

export function MenuView({ title, items, answer }: MenuPrompt) {
  return (
    <SheetPanel title={title} onClose={() => answer()}>
      <ScrollView alwaysBounceVertical={false}>
        <Card flat>
          {items.map(({ label, icon, detail, destructive }, index) => (
            <Row
              key={label}
              title={label}
              subtitle={detail}
              icon={icon}
              destructive={destructive}
              trailing={null}
              onPress={() => answer(index)}
            />
          ))}
        </Card>
      </ScrollView>
    </SheetPanel>
  );
}
