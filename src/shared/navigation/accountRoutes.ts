import type {Schemas} from '../api/types';

type Contact = {channel: Schemas['Channel']; destination: string};

export type AccountRoutes = {
  Welcome: undefined;
  SignInDisclaimer: Pick<Contact, 'channel'>;
  SignInContact: Pick<Contact, 'channel'>;
  SignInCode: Contact;
  Restore: undefined;
  OwnName: undefined;
  SignInAgain: undefined;
  SignInAgainCode: Contact;
  Settings: undefined;
  TextSize: undefined;
  Disclaimer: undefined;
  AddContact: Pick<Contact, 'channel'>;
  AddContactCode: Contact;
  SignOut: undefined;
  DeleteAccount: undefined;
  DeleteAccountCode: Contact;
};
