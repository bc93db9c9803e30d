export {ChartCard} from './ChartCard';
export {RoundedBarChart} from './RoundedBarChart';
export {TrendChart} from './TrendChart';
