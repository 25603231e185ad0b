import {useDispatch, useSelector} from 'react-redux';
import type {DateTimeFormatter} from '../time';
import {selectDateTimeFormatter} from './deviceSlice';
import type {AppDispatch, RootState} from './types';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();

export const useAppSelector = useSelector.withTypes<RootState>();

export const useDateTimeFormatter = (): DateTimeFormatter =>
  useAppSelector(selectDateTimeFormatter);
