import { filesApi } from '@fieldops/domain/api/files';
import { type ReactElement, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { IconButton } from '@/components/button';
import { Across } from '@/components/card';
import { Screen } from '@/components/screen';
import { Sheet } from '@/components/sheet';
import { SiteChoices } from '@/components/site-choices';
import { Empty } from '@/components/states';
import { SPACE } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { useRoutes } from '@/hooks/use-routes';
import { useServerQuery } from '@/hooks/use-server';
import { useSite } from '@/hooks/use-site';
import { refreshAll, usePhone } from '@/stores/session';
import { SetupGuide } from './setup-guide';
import { SiteBoard } from './site-board';
import { TaskDetail } from './task-detail-screen';

function DetailPane({ taskId }: { taskId: string | undefined }): ReactElement {
  const { page, border } = useColors();
  return (
    <View style={{ flex: 1, justifyContent: 'center', backgroundColor: page, borderColor: border, borderLeftWidth: 1 }}>
      {taskId ? (
        <TaskDetail key={taskId} taskId={taskId} />
      ) : (
        <Empty icon="clipboard-outline" title="Choose a task" detail="Its lines, proofs and timeline show here." />
      )}
    </View>
  );
}

export function DashboardScreen(): ReactElement {
  const routes = useRoutes();
  const { site, sites } = useSite();
  const [choosing, setChoosing] = useState(false);
  const isAdmin = usePhone((state) => state.work?.me.role === 'admin');
  const { data: setup } = useServerQuery(filesApi.setup, {}, isAdmin);
  const guided = isAdmin && setup && !setup.task;
  const wide = useWindowDimensions().width >= SPACE.twoColumns;
  const [beside, setBeside] = useState<{ siteId?: string; taskId: string }>();
  const besideId = wide && beside?.siteId === site?.id ? beside?.taskId : undefined;
  const showTask = (taskId: string): void =>
    wide ? setBeside({ siteId: site?.id, taskId }) : routes.navigate('TaskDetail', { taskId });
  const actions = site && (
    <Across>
      {sites.length > 1 && <IconButton icon="business-outline" label="Change site" onPress={() => setChoosing(true)} />}
      <IconButton
        icon="add"
        label="New task"
        tone="onFill"
        surface="fill"
        onPress={() => routes.navigate('TaskForm', { siteId: site.id })}
      />
    </Across>
  );
  return (
    <View style={{ flex: 1, flexDirection: 'row' }}>
      <Screen title="Dashboard" subtitle={site?.name} action={actions} onRefresh={() => void refreshAll()}>
        {guided && <SetupGuide setup={setup} />}
        {site && <SiteBoard key={site.id} siteId={site.id} shownTaskId={besideId} onTask={showTask} />}
        {!site && !guided && (
          <Empty
            icon="business-outline"
            title="No sites yet — create one"
            detail="An admin adds sites in the Catalog."
          />
        )}
        {choosing && (
          <Sheet title="Choose a site" onClose={() => setChoosing(false)}>
            <SiteChoices onChosen={() => setChoosing(false)} />
          </Sheet>
        )}
      </Screen>
      {wide && site && !guided && <DetailPane taskId={besideId} />}
    </View>
  );
}
