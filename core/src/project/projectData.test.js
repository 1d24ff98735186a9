import {buildProjectData} from '../../../test/helpers/builders.js';
import {omitUnusedBlackboards} from './projectData.js';

test('omitUnusedBlackboards keeps the boards of work types and items', () => {
  const projectData = buildProjectData({
    workTypes: [
      {blackboardTemplateId: 'table', items: [{blackboardTemplateId: 'value'}]},
    ],
  });
  projectData.customBlackboards = [
    {id: 'table'},
    {id: 'unused'},
    {id: 'value'},
  ];

  const {customBlackboards} = omitUnusedBlackboards(projectData);

  expect(customBlackboards).toEqual([{id: 'table'}, {id: 'value'}]);
});
