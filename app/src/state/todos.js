import * as todos from '../services/planner/deadlines/todos';
import { action, queryHook } from './core/queries';

export const useCaseTodos = queryHook(todos.listCaseTodos, { reads: ['todo'] });

export const useTodos = queryHook(todos.listTodos, { reads: ['todo', 'case'] });

export const useTodoCount = queryHook(todos.countTodos, { reads: ['todo', 'case'] });

export const saveTodo = action(todos.saveTodo);
