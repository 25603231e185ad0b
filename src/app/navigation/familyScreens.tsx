import {FamilyScreen} from '../../screens/family/FamilyScreen';
import {JoinFamilyScreen} from '../../screens/family/JoinFamilyScreen';
import {MemberDeletionScreen} from '../../screens/family/MemberDeletionScreen';
import {MemberDetailScreen} from '../../screens/family/MemberDetailScreen';
import {MemberFormScreen} from '../../screens/family/MemberFormScreen';
import {MemberInvitationScreen} from '../../screens/family/MemberInvitationScreen';
import {RootStack} from './RootStack';

export const familyScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Family" component={FamilyScreen} />
    <RootStack.Screen name="JoinFamily" component={JoinFamilyScreen} />
    <RootStack.Screen name="MemberDetail" component={MemberDetailScreen} />
    <RootStack.Screen name="MemberForm" component={MemberFormScreen} />
    <RootStack.Screen
      name="MemberInvitation"
      component={MemberInvitationScreen}
    />
    <RootStack.Screen name="MemberDeletion" component={MemberDeletionScreen} />
  </RootStack.Group>
);
