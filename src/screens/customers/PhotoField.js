import {useState} from 'react';
import {useController, useWatch} from 'react-hook-form';
import {Button, icons, Notice, Row} from '../../components';
import {customerFormStrings} from '../../constants/strings/customers';
import {useActionRunner} from '../../hooks/useActionRunner';
import {useServices} from '../../hooks/useServices';
import {CustomerPhoto} from './CustomerPhoto';

const strings = customerFormStrings.photo;

export function PhotoField({form: {control}, savedUri}) {
  const {camera} = useServices();
  const runAction = useActionRunner();
  const {field} = useController({control, name: 'photoUri'});
  const fullName = useWatch({control, name: 'fullName'});
  const [cameraStatus, setCameraStatus] = useState(null);
  const uri = field.value ?? savedUri;

  async function takePhoto() {
    const result = await camera.takePhoto();
    setCameraStatus(result.status);
    if (result.status === 'taken') {
      field.onChange(result.uri);
    }
  }

  return (
    <>
      <Row>
        <CustomerPhoto name={fullName} uri={uri} />
        <Button
          label={uri ? strings.retake : strings.take}
          icon={icons.camera}
          variant="secondary"
          size="small"
          onPress={() => runAction(takePhoto)}
        />
      </Row>
      <Notice tone="warning" message={strings.notices[cameraStatus]} />
    </>
  );
}
