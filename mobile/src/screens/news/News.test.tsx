import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { BackHandler, Share, View } from 'react-native';

import type { NewsItem } from '../../api/news';
import { TAB_ROLE } from '../../components/Touchable';
import { buildCompany, buildPage } from '../../testing/builders';
import { emitChange, renderComponent, renderScreen } from '../../testing/render';
import { failWith, type RecordedRequest } from '../../testing/server';
import { ArticleScreen } from './ArticleScreen';
import { CompanyNewsSection } from './CompanyNewsSection';
import { NewsScreen } from './NewsScreen';

const ARTICLE = { url: 'https://news.test/1', title: 'Story 1', source: 'Daily Tape' };

function buildNews(...ids: number[]) {
  return buildPage<NewsItem>(
    ids.map((id) => ({
      id: String(id),
      source: 'Daily Tape',
      title: `Story ${id}`,
      url: `https://news.test/${id}`,
      publishedAt: '2026-12-08T22:42:00Z',
      ticker: ['AAPL'],
      companies: [buildCompany()],
    })),
  );
}

const renderNews = (response: unknown = buildNews(1)) =>
  renderScreen(NewsScreen, { responses: { 'GET /news': response } });

describe('News', () => {
  it('opens a story in the app', async () => {
    const { user, getCurrentRoute } = await renderNews();

    await user.press(await screen.findByRole('link', { name: 'Story 1, Daily Tape, 18m ago' }));

    expect(getCurrentRoute()).toEqual({ name: 'Article', params: ARTICLE });
  });

  it("opens a story's company", async () => {
    const { user, getCurrentRoute } = await renderNews();

    await user.press(await screen.findByRole('button', { name: 'AAPL, Apple Inc., +1.42%' }));

    expect(getCurrentRoute()).toEqual({ name: 'Company', params: { ticker: 'AAPL' } });
  });

  it('holds new stories behind a pill, also one dated before the newest shown', async () => {
    const { user, server } = await renderNews(buildNews(2, 1));
    await screen.findByText('Story 2');
    server.setResponses({ 'GET /news': buildNews(4, 2, 3, 1) });

    await emitChange('news');

    const pill = await screen.findByRole('button', { name: '2 new stories' });
    expect(screen.queryByText(/Story [34]/)).toBeNull();
    await user.press(pill);
    expect(await screen.findAllByText(/Story [34]/)).toHaveLength(2);
  });

  it('offers Search when the user has no favorites', async () => {
    const { user, getCurrentRoute } = await renderNews(({ query }: RecordedRequest) =>
      query.scope === 'favorites' ? buildNews() : buildNews(1),
    );

    await user.press(screen.getByRole(TAB_ROLE, { name: 'Favourites' }));
    await user.press(await screen.findByRole('button', { name: 'Search companies' }));

    expect(getCurrentRoute()).toEqual({ name: 'Tabs', params: { screen: 'Search' } });
  });

  it('loads on Retry after an error', async () => {
    const { user, server } = await renderNews(failWith(500));
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    server.setResponses({ 'GET /news': buildNews(1) });

    await user.press(retryButton);

    expect(await screen.findByText('Story 1')).toBeOnTheScreen();
  });

  it("shows a company's new story in its section", async () => {
    const { server } = await renderComponent(<CompanyNewsSection ticker="AAPL" />, {
      responses: { 'GET /news': buildNews() },
    });
    await screen.findByText('No stories about AAPL yet');
    server.setResponses({ 'GET /news': buildNews(1) });

    await emitChange('news');

    expect(await screen.findByText('Story 1')).toBeOnTheScreen();
    expect(server.getRequests('GET /news')[0]?.query.ticker).toBe('AAPL');
  });
});

describe('Article', () => {
  const renderArticle = (url = ARTICLE.url) =>
    renderScreen(ArticleScreen, { params: { ...ARTICLE, url } });
  const getWebView = () => screen.getByTestId('web-view');

  it('shows progress until the page has loaded', async () => {
    await renderArticle();
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();

    fireEvent(getWebView(), 'loadEnd');

    expect(screen.queryByRole('progressbar')).toBeNull();
  });

  it('does not load a javascript: link', async () => {
    await renderArticle('javascript:alert(1)');

    expect(screen.getByText("This link can't be opened")).toBeOnTheScreen();
    expect(screen.queryByTestId('web-view')).toBeNull();
  });

  it('follows http and https navigations only', async () => {
    await renderArticle();
    const urls = ['http://news.test/2', 'https://news.test/2', 'fourscore://plus', 'tel:123'];

    const results = urls.map((url) => getWebView().props.onShouldStartLoadWithRequest({ url }));

    expect(results).toEqual([true, true, false, false]);
  });

  it('allows about: in a subframe only', async () => {
    await renderArticle();

    const results = [false, true].map((isTopFrame) =>
      getWebView().props.onShouldStartLoadWithRequest({ url: 'about:srcdoc', isTopFrame }),
    );

    expect(results).toEqual([true, false]);
  });

  it('loads an http link over https', async () => {
    await renderArticle('http://news.test/1');

    expect(getWebView()).toHaveProp('source', { uri: 'https://news.test/1' });
  });

  it("goes back a page on Android's Back", async () => {
    const goBack = jest.fn();
    function WebView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ goBack }));
      return <View testID="web-view" {...props} />;
    }
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderScreen(ArticleScreen, { params: ARTICLE, services: { WebView } });
    fireEvent(getWebView(), 'navigationStateChange', { url: ARTICLE.url, canGoBack: true });

    act(() => void addListener.mock.lastCall[1]());

    expect(goBack).toHaveBeenCalledTimes(1);
  });

  it('loads the page again on Retry', async () => {
    const { user } = await renderArticle();
    fireEvent(getWebView(), 'httpError', { nativeEvent: { statusCode: 503 } });

    await user.press(screen.getByRole('button', { name: 'Retry' }));

    expect(getWebView()).toHaveProp('source', { uri: ARTICLE.url });
  });

  it('shares the link', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    const { user } = await renderArticle();

    await user.press(screen.getByRole('button', { name: 'Share' }));

    await waitFor(() => expect(JSON.stringify(share.mock.lastCall)).toContain(ARTICLE.url));
  });
});
