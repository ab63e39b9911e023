import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { hideAsync } from 'expo-splash-screen';

import { GradingEditorScreen } from '@/app/gradings/GradingEditorScreen';
import { RankEditorScreen } from '@/app/gradings/RankEditorScreen';
import { JigeikoEditorScreen } from '@/app/jigeiko/JigeikoEditorScreen';
import { JigeikoListScreen } from '@/app/jigeiko/JigeikoListScreen';
import { LongTermThemeEditorScreen } from '@/app/longTermThemes/LongTermThemeEditorScreen';
import { LongTermThemesScreen } from '@/app/longTermThemes/LongTermThemesScreen';
import { BoutEditorScreen } from '@/app/matches/BoutEditorScreen';
import { MatchEditorScreen } from '@/app/matches/MatchEditorScreen';
import { PracticeEditorScreen } from '@/app/practices/PracticeEditorScreen';
import { PracticePageScreen } from '@/app/practices/PracticePageScreen';
import { ReviewScreen } from '@/app/practices/ReviewScreen';
import { DojoDetailScreen } from '@/app/registry/DojoDetailScreen';
import { DojoEditorScreen } from '@/app/registry/DojoEditorScreen';
import { PersonDetailScreen } from '@/app/registry/PersonDetailScreen';
import { PersonEditorScreen } from '@/app/registry/PersonEditorScreen';
import { PrivacyScreen } from '@/app/settings/PrivacyScreen';
import { SuburiScreen } from '@/app/suburi/SuburiScreen';
import { SuburiTypeEditorScreen } from '@/app/suburi/SuburiTypeEditorScreen';
import { SuburiTypesScreen } from '@/app/suburi/SuburiTypesScreen';
import { ThemeHistoryScreen } from '@/app/themeHistory/ThemeHistoryScreen';
import { ThemeListScreen } from '@/app/themeHistory/ThemeListScreen';
import { ThemeRenameScreen } from '@/app/themeHistory/ThemeRenameScreen';
import { WorkoutImportScreen } from '@/app/workouts/WorkoutImportScreen';
import { WorkoutTypesScreen } from '@/app/workouts/WorkoutTypesScreen';
import type { Palette } from '@/components/theme/palette';
import { useStyles } from '@/components/theme/usePalette';

import type { StackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

export function RootNavigator() {
  return (
    <NavigationContainer theme={useStyles(createNavigationTheme)} onReady={hideAsync}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="PracticeEditor" component={PracticeEditorScreen} />
        <Stack.Screen name="PracticePage" component={PracticePageScreen} />
        <Stack.Screen name="Review" component={ReviewScreen} />
        <Stack.Screen name="Suburi" component={SuburiScreen} />
        <Stack.Screen name="JigeikoList" component={JigeikoListScreen} />
        <Stack.Screen name="JigeikoEditor" component={JigeikoEditorScreen} />
        <Stack.Screen name="WorkoutImport" component={WorkoutImportScreen} />
        <Stack.Screen name="ThemeList" component={ThemeListScreen} />
        <Stack.Screen name="ThemeHistory" component={ThemeHistoryScreen} />
        <Stack.Screen name="ThemeRename" component={ThemeRenameScreen} />
        <Stack.Screen name="LongTermThemes" component={LongTermThemesScreen} />
        <Stack.Screen name="LongTermThemeEditor" component={LongTermThemeEditorScreen} />
        <Stack.Screen name="MatchEditor" component={MatchEditorScreen} />
        <Stack.Screen name="BoutEditor" component={BoutEditorScreen} />
        <Stack.Screen name="GradingEditor" component={GradingEditorScreen} />
        <Stack.Screen name="PersonDetail" component={PersonDetailScreen} />
        <Stack.Screen name="PersonEditor" component={PersonEditorScreen} />
        <Stack.Screen name="DojoDetail" component={DojoDetailScreen} />
        <Stack.Screen name="DojoEditor" component={DojoEditorScreen} />
        <Stack.Screen name="RankEditor" component={RankEditorScreen} />
        <Stack.Screen name="WorkoutTypes" component={WorkoutTypesScreen} />
        <Stack.Screen name="SuburiTypes" component={SuburiTypesScreen} />
        <Stack.Screen name="SuburiTypeEditor" component={SuburiTypeEditorScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function createNavigationTheme({ colorScheme, background }: Palette) {
  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background } };
}
