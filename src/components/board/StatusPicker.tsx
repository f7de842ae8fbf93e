import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { withStatus } from '../../domain/board/status';
import { useUserData } from '../../hooks/useUserData';
import { CORNER, TOUCH_TARGET } from '../../styles/metrics';
import { useLapelTheme } from '../../styles/theme';
import { JOB_STATUSES, type JobPosting } from '../../types/job';
import { Panel } from '../shared/Panel';
import { Row } from '../shared/Row';
import { Sheet } from '../shared/Sheet';
import { Touchable } from '../shared/Touchable';
import { STATUS_LOOK } from './statusLook';

/** The job's status as a chip, which opens the list of statuses. */
export function StatusPicker({ job }: { job: JobPosting }): ReactElement {
  const { t } = useTranslation('jobs');
  const data = useUserData();
  const [open, setOpen] = useState(false);
  const { ink, ground } = useLapelTheme().tones[STATUS_LOOK[job.status].tone];
  const label = t(`status.${job.status}`);
  return (
    <>
      <Touchable
        role="button"
        aria-label={t('changeStatus', { status: label })}
        style={styles.target}
        onPress={() => setOpen(true)}
      >
        <View style={[styles.chip, { backgroundColor: ground }]}>
          <Text variant="labelLarge" style={{ color: ink }}>
            {label}
          </Text>
          <Icon source="menu-down" size={20} color={ink} />
        </View>
      </Touchable>
      {open && (
        <Sheet title={t('statusTitle')} onClose={() => setOpen(false)}>
          <Panel flush>
            {JOB_STATUSES.map((status) => (
              <Row
                key={status}
                role="radio"
                icon={STATUS_LOOK[status].icon}
                title={t(`status.${status}`)}
                checked={status === job.status}
                onPress={() => {
                  setOpen(false);
                  void data.update('jobs', job.id, withStatus(job, status, Date.now()));
                }}
              />
            ))}
          </Panel>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center', borderRadius: CORNER },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: 16,
    paddingVertical: 5,
    paddingLeft: 12,
    paddingRight: 4,
  },
});
