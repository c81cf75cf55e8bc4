import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { v4 as createUuid } from 'uuid';

import { Button } from '../components/Button';
import { EditorExitGuard } from '../components/EditorExitGuard';
import { Screen } from '../components/Screen';
import { ScreenScrollView } from '../components/ScreenScrollView';
import { StackHeader } from '../components/StackHeader';
import { locationSaved, selectLocationById, selectLocations } from '../data/locationsSlice';
import { useServices } from '../services/ServicesContext';
import { CoordinateFields } from './LocationEditor/CoordinateFields';
import { MapPanel } from './LocationEditor/MapPanel';
import { NameField } from './LocationEditor/NameField';
import { PositionButton } from './LocationEditor/PositionButton';
import { useCurrentPosition } from './LocationEditor/useCurrentPosition';
import { useLocationForm } from './LocationEditor/useLocationForm';
import { useNameAutofill } from './LocationEditor/useNameAutofill';
import { usePlaceNameLookup } from './LocationEditor/usePlaceNameLookup';

export function LocationEditorScreen({ route }) {
  const { t } = useTranslation();
  const { systemSettings } = useServices();
  const dispatch = useDispatch();
  const locations = useSelector(selectLocations);
  const savedLocation = useSelector(state => selectLocationById(state, route.params?.locationId));
  // Generated once, so that a double tap on Save stores one location.
  const [locationId] = useState(() => savedLocation?.id ?? createUuid());
  const [isFinished, setIsFinished] = useState(false);
  const { form, coordinate, newCoordinate, setCoordinate } = useLocationForm(savedLocation);
  const position = useCurrentPosition(setCoordinate);
  const lookup = usePlaceNameLookup(newCoordinate);
  const { applyPlaceName, recordTypedName } = useNameAutofill(form, lookup.placeName);

  function handleSave() {
    form.submitForm(fields => {
      dispatch(locationSaved({ id: locationId, ...fields }));
      setIsFinished(true);
    });
  }

  function handlePick(pickedCoordinate) {
    position.cancelRequest();
    setCoordinate(pickedCoordinate);
  }

  return (
    <Screen
      footer={
        <Button
          label={t('common.save')}
          disabled={form.parsedValues === null}
          onPress={handleSave}
        />
      }
    >
      <StackHeader
        title={t(savedLocation ? 'locationEditor.editTitle' : 'locationEditor.addTitle')}
      />
      <ScreenScrollView>
        <MapPanel
          coordinate={coordinate}
          initialCenter={savedLocation ?? locations.at(-1) ?? null}
          onPick={handlePick}
        />
        <PositionButton
          isLocating={position.isLocating}
          failureStatus={position.failureStatus}
          onPress={position.requestPosition}
          onOpenSettings={() => systemSettings.openAppSettings()}
        />
        <CoordinateFields form={form} onType={position.cancelRequest} />
        <NameField
          form={form}
          lookup={lookup}
          onType={recordTypedName}
          onApplyPlaceName={applyPlaceName}
          onSubmit={handleSave}
        />
      </ScreenScrollView>
      <EditorExitGuard hasChanges={form.hasChanges} isFinished={isFinished} />
    </Screen>
  );
}
