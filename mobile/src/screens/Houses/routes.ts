import type { Routes } from '../../navigation/routeTypes';

export type HousesParams = {
  HousePicker: undefined;
  NewHouse: undefined;
  JoinHouse: undefined;
  Invitation: { code: string };
  HouseInfo: undefined;
  HouseEditor: undefined;
  InviteHousemates: undefined;
  PersonalInvite: { userId: string };
  DeleteHouse: undefined;
};

export const housesRoutes: Routes<HousesParams> = {
  HousePicker: {
    path: 'houses',
    needs: 'user',
    load: async () => (await import('./HousePickerScreen')).HousePickerScreen,
  },
  NewHouse: {
    path: 'houses/new',
    needs: 'user',
    modal: true,
    load: async () => (await import('./NewHouseScreen')).NewHouseScreen,
  },
  JoinHouse: {
    path: 'houses/join',
    needs: 'user',
    modal: true,
    load: async () => (await import('./JoinHouseScreen')).JoinHouseScreen,
  },
  Invitation: {
    path: 'join/:code',
    needs: 'nothing',
    load: async () => (await import('./InvitationScreen')).InvitationScreen,
  },
  HouseInfo: {
    path: 'house',
    needs: 'house',
    load: async () => (await import('./HouseInfoScreen')).HouseInfoScreen,
  },
  HouseEditor: {
    path: 'house/edit',
    needs: 'house',
    modal: true,
    load: async () => (await import('./HouseEditorScreen')).HouseEditorScreen,
  },
  InviteHousemates: {
    path: 'house/invite',
    needs: 'house',
    load: async () => (await import('./InviteHousematesScreen')).InviteHousematesScreen,
  },
  PersonalInvite: {
    path: 'house/invite/:userId',
    needs: 'house',
    load: async () => (await import('./PersonalInviteScreen')).PersonalInviteScreen,
  },
  DeleteHouse: {
    path: 'house/delete',
    needs: 'house',
    modal: true,
    load: async () => (await import('./DeleteHouseScreen')).DeleteHouseScreen,
  },
};
