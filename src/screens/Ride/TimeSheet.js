import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { RowGroup } from '../../components/RowGroup';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Sheet } from '../../components/Sheet';
import { selectNow } from '../../data/deviceSlice';
import { selectStops } from '../../data/rideSelectors';
import { changeRideTimes } from '../../data/rideSlice';
import { selectSettings } from '../../data/settingsSlice';
import { findBetterDeparture } from '../../domain/betterDeparture';
import { validateRideTimes } from '../../domain/rideTimes';
import { DepartureSuggestion } from './DepartureSuggestion';
import { ArrivalRow } from './TimeSheet/ArrivalRow';
import { DurationRow } from './TimeSheet/DurationRow';
import { getInitialArrivalTime, getInitialReturnTime } from './TimeSheet/localTimes';
import { ReturnRow } from './TimeSheet/ReturnRow';
import { WeekStrip } from './TimeSheet/WeekStrip';

function pickRideTimes({ arrivalTime, rideDurationMinutes, returnTime }) {
  return { arrivalTime, rideDurationMinutes, returnTime };
}

export function TimeSheet({ onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const now = useSelector(selectNow);
  const settings = useSelector(selectSettings);
  const stops = useSelector(selectStops);
  const [draft, setDraft] = useState(pickRideTimes(settings));
  const [expandedField, setExpandedField] = useState(null);

  const hasArrivalTime = draft.arrivalTime !== null;
  const errorCode = validateRideTimes(draft, now);
  const suggestion = errorCode
    ? null
    : findBetterDeparture({ stops, settings: { ...settings, ...draft }, now });

  function setField(name, value) {
    setDraft(previousDraft => ({ ...previousDraft, [name]: value }));
  }

  function getRowProps(name) {
    return {
      value: draft[name],
      isExpanded: expandedField === name,
      onChange: value => setField(name, value),
      onExpandedChange: isExpanded => setExpandedField(isExpanded ? name : null),
    };
  }

  function handleChoiceChange(choice) {
    const arrivalTime = draft.arrivalTime ?? getInitialArrivalTime(draft, now);
    setField('arrivalTime', choice === 'now' ? null : arrivalTime);
    setExpandedField(null);
  }

  function applyRideTimes(rideTimes) {
    dispatch(changeRideTimes(rideTimes));
    onClose();
  }

  return (
    <Sheet
      title={t('timeSheet.title')}
      onClose={onClose}
      footer={
        <>
          {errorCode ? <FieldError message={t(`timeSheet.error.${errorCode}`)} /> : null}
          <Button
            label={t('common.done')}
            disabled={errorCode !== null}
            onPress={() => applyRideTimes(draft)}
          />
        </>
      }
    >
      <SegmentedControl
        label={t('timeSheet.title')}
        options={[
          { value: 'now', label: t('ride.now') },
          { value: 'arrival', label: t('timeSheet.arrivalTime') },
        ]}
        value={hasArrivalTime ? 'arrival' : 'now'}
        onChange={handleChoiceChange}
      />
      {hasArrivalTime ? (
        <WeekStrip
          label={t('timeSheet.arrivalDay')}
          value={draft.arrivalTime}
          now={now}
          onChange={value => setField('arrivalTime', value)}
        />
      ) : null}
      <RowGroup variant="inset">
        {hasArrivalTime ? <ArrivalRow {...getRowProps('arrivalTime')} /> : null}
        <DurationRow {...getRowProps('rideDurationMinutes')} />
        <ReturnRow
          {...getRowProps('returnTime')}
          initialValue={getInitialReturnTime(draft, now)}
          now={now}
        />
      </RowGroup>
      {suggestion ? (
        <DepartureSuggestion
          suggestion={suggestion}
          onApply={arrivalTime => applyRideTimes({ ...draft, arrivalTime })}
        />
      ) : null}
    </Sheet>
  );
}
