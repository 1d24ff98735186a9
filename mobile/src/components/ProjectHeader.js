import {useSelector} from 'react-redux';

import {selectProject} from '../store/projects/projectSelectors.js';
import {Header} from './Header.js';

/** The header of a project's tabs. */
export function ProjectHeader({projectId, action}) {
  const project = useSelector(state => selectProject(state, projectId));
  const subtitle = [project.contractNo, project.contractor]
    .filter(Boolean)
    .join(' · ');
  return <Header title={project.name} subtitle={subtitle} action={action} />;
}
