import { MAX_SECTOR_COUNT } from '@downroute/aviation';
import type { DutyForm } from '@downroute/client';
import type { ReactElement } from 'react';

import { Button, Column } from '../../ui';
import { SectorCard } from './SectorCard';

export function SectorList({ form }: { form: DutyForm }): ReactElement {
  return (
    <Column gap="sm">
      {form.sectorKeys.map((key, index) => (
        <SectorCard key={key} form={form} index={index} />
      ))}
      {form.sectorKeys.length < MAX_SECTOR_COUNT && (
        <Button label="Add sector" icon="add" variant="secondary" isCompact onPress={form.addSector} />
      )}
    </Column>
  );
}
