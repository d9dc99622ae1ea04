import { createNativeStackScreen } from '@react-navigation/native-stack';

import { PartnerScreen } from '@/screens/partner/partner-screen';

export const partnerProfileRoutes = {
  Partner: createNativeStackScreen({
    screen: PartnerScreen,
    getId: ({ params }) => params.partnerId,
    linking: 'partners/:partnerId',
    options: { headerShown: false },
  }),
};
