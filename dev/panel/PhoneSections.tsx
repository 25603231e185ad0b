import {useQuery} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../src/shared/time/durations';

const CLOCK_STEPS_MS = {
  '+10 min': 10 * MINUTE_MS,
  '+1 hour': HOUR_MS,
  '+1 day': DAY_MS,
};
const ACTION_LABELS = {takenAll: 'Taken all', snooze: 'Snooze 10 min'};

const readPhoneState = async () => {
  const controls =
    document.querySelector('iframe')?.contentWindow?.phoneControls;
  if (!controls) {
    return null;
  }
  const {reminderScheduler} = controls.services;
  const [nextRequest] = await reminderScheduler.listPending();
  return {
    controls,
    nextRequest,
    notifications: await reminderScheduler.listDisplayed(),
  };
};

export const PhoneSections = (): ReactNode => {
  const {data: phoneState, refetch} = useQuery({
    queryKey: ['phoneState'],
    queryFn: readPhoneState,
  });
  if (!phoneState) {
    return null;
  }
  const {controls, nextRequest, notifications} = phoneState;
  const {camera, clock, networkMonitor, reminderScheduler} = controls.services;

  const renderCheckbox = (
    label: string,
    isChecked: boolean,
    onChange: (isChecked: boolean) => void,
  ) => (
    <label>
      <input
        type="checkbox"
        checked={isChecked}
        onChange={event => {
          onChange(event.target.checked);
          controls.returnToApp();
          refetch();
        }}
      />{' '}
      {label}
    </label>
  );

  return (
    <>
      <section>
        <h2>Phone</h2>
        <p>
          {new Date(clock.getTime()).toLocaleString(undefined, {
            dateStyle: 'full',
            timeStyle: 'short',
          })}
        </p>
        <div className="buttons">
          {Object.entries(CLOCK_STEPS_MS).map(([label, stepMs]) => (
            <button
              key={label}
              onClick={() => controls.setTime(clock.getTime() + stepMs)}
            >
              {label}
            </button>
          ))}
          {nextRequest && (
            <button onClick={() => controls.setTime(nextRequest.triggerAt)}>
              Next notification
            </button>
          )}
          <button onClick={() => controls.setTime(Date.now())}>
            Real time
          </button>
        </div>
        {renderCheckbox('Online', networkMonitor.isOnline, isOnline =>
          networkMonitor.setOnline(isOnline),
        )}
        {renderCheckbox(
          'Notifications allowed',
          reminderScheduler.permissions.notifications === true,
          isAllowed => {
            reminderScheduler.permissions.notifications = isAllowed;
            reminderScheduler.isPromptAccepted = isAllowed;
          },
        )}
        {renderCheckbox(
          'Camera allowed',
          camera.state === 'ready',
          isAllowed => {
            camera.state = isAllowed ? 'ready' : 'denied';
          },
        )}
      </section>
      <section>
        <h2>Notifications</h2>
        {notifications.length === 0 && <p>None are showing.</p>}
        {notifications.map(({id, title, body, actions}) => (
          <div key={id} className="buttons">
            <button
              className="notification"
              onClick={() => controls.pressNotification(id)}
            >
              <strong>{title}</strong>
              {body}
            </button>
            {actions.map(action => (
              <button
                key={action}
                onClick={() => controls.pressNotification(id, action)}
              >
                {ACTION_LABELS[action]}
              </button>
            ))}
          </div>
        ))}
      </section>
    </>
  );
};
