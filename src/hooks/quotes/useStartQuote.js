import {useNavigation} from '@react-navigation/native';
import {convertRequirementToLine} from '~domain/quotes';
import useAction from '~hooks/useAction';
import useCommandId from '~hooks/useCommandId';
import useCompany from '~hooks/useCompany';
import {useCreateQuoteMutation} from '~services/quoteService';

/** Returns [startQuote(contactId, requirements?), isStarting]. It creates a draft and opens it. */
const useStartQuote = () => {
  const navigation = useNavigation();
  const {defaultTaxRate} = useCompany();
  const [createQuote] = useCreateQuoteMutation();
  const sendWithId = useCommandId();

  return useAction(async (contactId, requirements = []) => {
    const lines = requirements.map(requirement =>
      convertRequirementToLine(requirement, defaultTaxRate),
    );
    const quote = await sendWithId({contactId, lines}, id =>
      createQuote({id, contactId, lines}).unwrap(),
    );
    navigation.navigate('QuoteDetail', {quoteId: quote.id});
  });
};

export default useStartQuote;
