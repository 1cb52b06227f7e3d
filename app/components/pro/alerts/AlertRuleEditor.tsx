import type {Point} from '../../../../contract/geo';
import {categorySchema} from '../../../../contract/posts';
import type {AlertRule} from '../../../../contract/pro';
import {useAskForPush} from '../../../notifications/registration';
import {OfflineNotice, ScrollBody} from '../../../ui';
import {ChoiceGroup} from '../../filters/ChoiceGroup';
import {CategoryChoices, RadiusChoices} from '../../filters/choices';
import {AlertMap} from './AlertMap';
import {chosenCategories, useSaveRule} from './alertRule';
import {AlertSwitch} from './AlertSwitch';
import {CentreChoice} from './CentreChoice';

const FIRST_RADIUS_KM = 2;

interface Props {
  saved: AlertRule | null;
  /** Where a first rule begins. */
  start: Point & Pick<AlertRule, 'centre'>;
}

/** Saves each change as it is made. The first one switches alerts on. */
export function AlertRuleEditor({saved, start}: Props) {
  const save = useSaveRule();
  const askForPush = useAskForPush();
  const latest = save.isPending ? save.variables : saved;
  const rule = latest ?? {
    ...start,
    radius_km: FIRST_RADIUS_KM,
    categories: categorySchema.options,
    enabled: true,
  };

  function change(changes: Partial<AlertRule>) {
    const changed = {...rule, ...changes};
    save.mutate(changed);
    if (changed.enabled) {
      void askForPush();
    }
  }

  return (
    <ScrollBody>
      <OfflineNotice consequence="Changes need a connection." />
      <AlertSwitch
        value={Boolean(latest?.enabled)}
        onChange={enabled => change({enabled})}
      />
      <AlertMap rule={rule} />
      <CentreChoice value={rule.centre} onChange={change} />
      <ChoiceGroup title="Distance" single>
        <RadiusChoices
          value={rule.radius_km}
          onChange={radius_km => change({radius_km})}
        />
      </ChoiceGroup>
      <ChoiceGroup title="Categories">
        <CategoryChoices
          value={chosenCategories(rule)}
          onChange={chosen =>
            change({
              categories: chosen.length ? chosen : categorySchema.options,
            })
          }
        />
      </ChoiceGroup>
    </ScrollBody>
  );
}
