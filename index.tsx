// uuid needs this before anything imports it.
import 'react-native-get-random-values';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import * as phone from '@/device/phone';
import { spareStore } from '@/device/phone/spareStore';
import { bestEffort } from '@/lib/bestEffort';
import { Root } from '@/Root';
import type { Services } from '@/services/services';
import { createKeyValueRepository } from '@/storage/keyValue/keyValueRepository';
import { scheduleMaintenance } from '@/storage/keyValue/maintenance';

bestEffort(preventAutoHideAsync(), 'Holding the splash screen');
const repository = createKeyValueRepository(AsyncStorage, spareStore);
scheduleMaintenance(repository);
const services: Services = { ...phone, repository };

registerRootComponent(() => <Root services={services} />);
