import type { Provider } from '@shikena/domain/catalogue';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { Menu, MenuRow } from '../Common/Menu';
import { SelectField } from '../Common/SelectField';
import { Sheet } from '../Common/Sheet';
import { SERVICE_LOOKS } from './serviceLooks';

const LABEL = 'Distribution company';

type Props = { companies: Provider[]; chosen?: Provider; error?: string; onChange: (code: string) => void };

export function CompanyField({ companies, chosen, error, onChange }: Props): ReactNode {
  const [choosing, setChoosing] = useState(false);

  function choose(code: string): void {
    onChange(code);
    setChoosing(false);
  }

  return (
    <>
      <SelectField
        label={LABEL}
        value={chosen?.name}
        placeholder="Choose"
        error={error}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <Sheet title={LABEL} onClose={() => setChoosing(false)}>
          <Menu>
            {companies.map((company) => (
              <MenuRow
                key={company.code}
                icon={company === chosen ? Check : SERVICE_LOOKS.electricity.icon}
                tone={company === chosen ? 'brand' : 'muted'}
                title={company.name}
                trailing={false}
                onPress={() => choose(company.code)}
              />
            ))}
          </Menu>
        </Sheet>
      )}
    </>
  );
}
